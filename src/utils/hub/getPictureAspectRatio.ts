import { FIGURE_WIDTH } from '@tawny/domain/figures';
import type { HubPost } from '@tawny/domain/hub';

const SCENE_ASPECT_RATIO = 1.6;

/** For a layout whose height is not limited. */
export function getPictureAspectRatio({ figure }: HubPost): number {
  return figure ? FIGURE_WIDTH / figure.height : SCENE_ASPECT_RATIO;
}
