import type { OwlAppearance } from '@tawny/domain/companion';
import type { AnimationObject } from 'lottie-react-native';

import { buildOwlLayers } from './buildOwlLayers';
import { CANVAS, holdValue } from './layers';
import { encodeLayer, encodeTransform } from './lottieShapes';
import { FRAMES_PER_SECOND, LOOP_FRAME_COUNT, type OwlMood } from './moods';

const LOTTIE_FORMAT_VERSION = '5.7.0';
const SHAPE_LAYER_TYPE = 4;

/** Returns a looping animation of groups, paths, fills and strokes, which every player supports. */
export function createOwlAnimation(appearance: OwlAppearance, mood: OwlMood): AnimationObject {
  const frameRange = { ip: 0, op: LOOP_FRAME_COUNT };
  return {
    v: LOTTIE_FORMAT_VERSION,
    nm: mood,
    fr: FRAMES_PER_SECOND,
    ...frameRange,
    w: CANVAS.size,
    h: CANVAS.size,
    assets: [],
    layers: [
      {
        ty: SHAPE_LAYER_TYPE,
        nm: 'canvas',
        ind: 1,
        st: 0,
        ...frameRange,
        ks: encodeTransform({ offset: holdValue([-CANVAS.left, -CANVAS.top]) }),
        shapes: [encodeLayer(buildOwlLayers(appearance, mood))],
      },
    ],
  };
}
