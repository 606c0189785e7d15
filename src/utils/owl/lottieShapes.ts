import { type Contour, convertPathToContours } from './convertPathToContours';
import { holdValue, type Layer, ORIGIN, type Shape, type Track, type Vector } from './layers';

/**
 * The abbreviated keys in this file are those of the Lottie format. `ty` must be an item's first
 * key, because the Android parser skips the keys that precede it.
 */
interface LottieItem {
  ty: 'gr' | 'sh' | 'fl' | 'st' | 'tr';
  [key: string]: unknown;
}

/** `a` is 1 when `k` holds keyframes and 0 when it holds a constant. */
interface LottieProperty {
  a: 0 | 1;
  k: unknown;
}

const PERCENT = 100;
const NON_ZERO_FILL_RULE = 1;
const ROUND_LINE_STYLE = 2;
const EASE_IN_OUT = { o: { x: 0.42, y: 0 }, i: { x: 0.58, y: 1 } };

function encodeConstant(value: unknown): LottieProperty {
  return { a: 0, k: value };
}

function encodeTrack<Value>(
  track: Track<Value>,
  encodeValue: (value: Value) => number | number[],
): LottieProperty {
  if (track.length === 1) return encodeConstant(encodeValue(track[0][1]));
  return {
    a: 1,
    k: track.map(([frame, value]) => ({
      t: frame,
      s: [encodeValue(value)].flat(),
      ...EASE_IN_OUT,
    })),
  };
}

function encodeColor(color: string): number[] {
  const channels = [color.slice(1, 3), color.slice(3, 5), color.slice(5, 7)];
  return [...channels.map((channel) => parseInt(channel, 16) / 255), 1];
}

function roundVector(vector: Vector): number[] {
  return vector.map((coordinate) => Math.round(coordinate * 100) / 100);
}

function encodeContour({ vertices, isClosed }: Contour): LottieItem {
  return {
    ty: 'sh',
    ks: encodeConstant({
      c: isClosed,
      v: vertices.map((vertex) => roundVector(vertex.point)),
      i: vertices.map((vertex) => roundVector(vertex.inTangent)),
      o: vertices.map((vertex) => roundVector(vertex.outTangent)),
    }),
  };
}

function encodePaint({ color, opacity, strokeWidth }: Shape): LottieItem {
  const paint = { c: encodeConstant(encodeColor(color)), o: encodeConstant(opacity * PERCENT) };
  if (strokeWidth === undefined) return { ty: 'fl', ...paint, r: NON_ZERO_FILL_RULE };
  return {
    ty: 'st',
    ...paint,
    w: encodeConstant(strokeWidth),
    lc: ROUND_LINE_STYLE,
    lj: ROUND_LINE_STYLE,
  };
}

export function encodeTransform({
  anchor = ORIGIN,
  offset = holdValue(ORIGIN),
  scale = holdValue([1, 1]),
  rotation = holdValue(0),
  opacity = holdValue(1),
}: Partial<Layer>): Record<string, LottieProperty> {
  const [anchorX, anchorY] = anchor;
  return {
    a: encodeConstant(anchor),
    p: encodeTrack(offset, ([x, y]) => [anchorX + x, anchorY + y]),
    s: encodeTrack(scale, ([x, y]) => [x * PERCENT, y * PERCENT]),
    r: encodeTrack(rotation, (degrees) => degrees),
    o: encodeTrack(opacity, (fraction) => fraction * PERCENT),
  };
}

function encodeShape(shape: Shape): LottieItem {
  const contours = convertPathToContours(shape.path).map(encodeContour);
  return {
    ty: 'gr',
    nm: 'shape',
    it: [...contours, encodePaint(shape), { ty: 'tr', ...encodeTransform({}) }],
  };
}

export function encodeLayer(layer: Layer): LottieItem {
  const items = layer.children.map((child) =>
    'children' in child ? encodeLayer(child) : encodeShape(child),
  );
  // Lottie lists items from front to back.
  return {
    ty: 'gr',
    nm: layer.name,
    it: [...items.reverse(), { ty: 'tr', ...encodeTransform(layer) }],
  };
}
