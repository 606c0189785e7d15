import { z } from 'zod';

import type { IconTable } from '../content';
import { formatCoordinate } from '../figures';

/** A frame shows the whole height and crops the sides. The subject is in the central square. */
export const SCENE_WIDTH = 900;
export const SCENE_HEIGHT = 300;

export const sceneSchema = z.object({
  /** The ids of artwork that fills the canvas, lowest first. */
  layers: z.array(z.string()),
  /** The ids of up to three icons. The first is the largest. */
  icons: z.array(z.string()),
  /** The colour of monochrome icons. */
  iconColor: z.string(),
});

export type Scene = z.infer<typeof sceneSchema>;

/** The offsets are from the centre of the canvas. */
interface IconSlot {
  offsetX: number;
  offsetY: number;
  size: number;
}

const ICON_SLOTS_BY_COUNT: Record<number, IconSlot[]> = {
  1: [{ offsetX: 0, offsetY: 4, size: 184 }],
  2: [
    { offsetX: -46, offsetY: 0, size: 172 },
    { offsetX: 96, offsetY: 44, size: 92 },
  ],
  3: [
    { offsetX: 0, offsetY: -10, size: 152 },
    { offsetX: -112, offsetY: 58, size: 72 },
    { offsetX: 112, offsetY: 58, size: 72 },
  ],
};
const ID_PATTERN = / id="|href="#|url\(#/g;

export function listArtworkIds({ layers, icons }: Scene): string[] {
  return [...layers, ...icons];
}

function drawIcons({ icons, iconColor }: Scene, artwork: IconTable): string[] {
  return icons.map((iconId, index) => {
    const icon = artwork[iconId];
    const slot = ICON_SLOTS_BY_COUNT[icons.length]?.[index];
    if (!icon || !slot) {
      return '';
    }
    const left = (SCENE_WIDTH - slot.size) / 2 + slot.offsetX;
    const top = (SCENE_HEIGHT - slot.size) / 2 + slot.offsetY;
    const scale = formatCoordinate(slot.size / icon.width);
    const body = icon.body.replaceAll('currentColor', iconColor);
    return `<g transform="translate(${left} ${top}) scale(${scale})">${body}</g>`;
  });
}

/** Returns an SVG document. `idPrefix` keeps ids distinct between documents mounted together. */
export function composeScene(scene: Scene, artwork: IconTable, idPrefix: string): string {
  const layers = scene.layers.map((layerId) => artwork[layerId]?.body ?? '');
  const markup = [...layers, ...drawIcons(scene, artwork)]
    .map((part, index) => part.replace(ID_PATTERN, `$&${idPrefix}-${index}-`))
    .join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">${markup}</svg>`;
}
