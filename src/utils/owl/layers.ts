export type Vector = readonly [x: number, y: number];

export type Keyframe<Value> = readonly [frame: number, value: Value];

/** The first keyframe is the value in the still picture. */
export type Track<Value> = readonly [Keyframe<Value>, ...Keyframe<Value>[]];

export interface Shape {
  /** SVG path data. */
  path: string;
  /** In the form #RRGGBB. */
  color: string;
  opacity: number;
  /** The path is stroked when this is set, and filled otherwise. */
  strokeWidth?: number;
}

export interface Motion {
  offset?: Track<Vector>;
  scale?: Track<Vector>;
  /** Clockwise, in degrees. */
  rotation?: Track<number>;
  opacity?: Track<number>;
}

export interface Layer extends Motion {
  name: string;
  /** The fixed point of `scale` and `rotation`. */
  anchor?: Vector;
  /** In paint order, from back to front. */
  children: readonly (Layer | Shape)[];
}

export const ORIGIN: Vector = [0, 0];

/** Parts are drawn on a 200 × 200 grid. The margin holds tall hats, raised wings and jumps. */
export const CANVAS = { left: -10, top: -22, size: 220 };

export function fillPath(path: string, color: string, opacity = 1): Shape {
  return { path, color, opacity };
}

export function strokePath(path: string, color: string, strokeWidth: number, opacity = 1): Shape {
  return { path, color, opacity, strokeWidth };
}

export function holdValue<Value>(value: Value): Track<Value> {
  return [[0, value]];
}
