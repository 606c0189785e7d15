import type { OwlAppearance } from '@tawny/domain/companion';

import { buildOwlLayers } from './buildOwlLayers';
import { CANVAS, type Layer, ORIGIN, type Shape, type Track } from './layers';
import type { OwlMood } from './moods';

function getInitialValue<Value>(track: Track<Value> | undefined): Value | undefined {
  return track?.[0][1];
}

function renderShape({ path, color, opacity, strokeWidth }: Shape): string {
  const paint =
    strokeWidth === undefined
      ? `fill="${color}" fill-opacity="${opacity}"`
      : `fill="none" stroke="${color}" stroke-opacity="${opacity}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<path d="${path}" ${paint}/>`;
}

function renderTransform(layer: Layer): string {
  const [anchorX, anchorY] = layer.anchor ?? ORIGIN;
  const [offsetX, offsetY] = getInitialValue(layer.offset) ?? ORIGIN;
  const [scaleX, scaleY] = getInitialValue(layer.scale) ?? [1, 1];
  return [
    `translate(${anchorX + offsetX} ${anchorY + offsetY})`,
    `rotate(${getInitialValue(layer.rotation) ?? 0})`,
    `scale(${scaleX} ${scaleY})`,
    `translate(${-anchorX} ${-anchorY})`,
  ].join(' ');
}

function renderLayer(layer: Layer): string {
  const opacity = getInitialValue(layer.opacity) ?? 1;
  if (opacity === 0 || layer.children.length === 0) return '';
  const children = layer.children.map((child) =>
    'children' in child ? renderLayer(child) : renderShape(child),
  );
  return `<g transform="${renderTransform(layer)}" opacity="${opacity}">${children.join('')}</g>`;
}

/** Returns a square SVG document that shows the first frame of the mood's animation. */
export function renderOwlSvg(appearance: OwlAppearance, mood: OwlMood = 'idle'): string {
  const viewBox = `${CANVAS.left} ${CANVAS.top} ${CANVAS.size} ${CANVAS.size}`;
  const content = renderLayer(buildOwlLayers(appearance, mood));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}
