import type { Point } from '@tawny/domain/figures';

import type { Rgb } from '../../theme/labColors';

const EDGE_BLUR = 0.35;
const QUAD_CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, -1],
  [1, 1],
  [-1, 1],
] as const;

interface FillStyle {
  color: Rgb;
  opacity?: number;
}

interface BallStyle extends FillStyle {
  radius: number;
}

interface LineStyle extends BallStyle {
  /** A `blur` as large as `radius` draws a glow. */
  blur?: number;
}

/** Collects one frame's vertices in the layouts of `createExperimentRenderer`. */
export interface DrawList {
  shapeVertices: number[];
  ballVertices: number[];
  /** A line with round caps. */
  drawLine(start: Point, end: Point, style: LineStyle): void;
  drawTriangle(corners: Point[], style: FillStyle): void;
  /** Balls cost one vertex each, and cover all lines and triangles. */
  drawBall(center: Point, style: BallStyle): void;
}

export function createDrawList(): DrawList {
  const shapeVertices: number[] = [];
  const ballVertices: number[] = [];
  return {
    shapeVertices,
    ballVertices,
    drawLine(start, end, { color, radius, opacity = 1, blur = EDGE_BLUR }) {
      const angle = Math.atan2(end.y - start.y, end.x - start.x);
      const halfLength = Math.hypot(end.x - start.x, end.y - start.y) / 2;
      for (const [alongSign, acrossSign] of QUAD_CORNERS) {
        const along = alongSign * (halfLength + radius + blur);
        const across = acrossSign * (radius + blur);
        const x = (start.x + end.x) / 2 + along * Math.cos(angle) - across * Math.sin(angle);
        const y = (start.y + end.y) / 2 + along * Math.sin(angle) + across * Math.cos(angle);
        shapeVertices.push(
          x,
          y,
          along,
          across,
          halfLength,
          radius,
          blur,
          color[0],
          color[1],
          color[2],
          opacity,
        );
      }
    },
    drawTriangle(corners, { color, opacity = 1 }) {
      // An offset of zero inside a unit capsule gives full coverage.
      corners.forEach(({ x, y }) =>
        shapeVertices.push(x, y, 0, 0, 0, 1, EDGE_BLUR, ...color, opacity),
      );
    },
    drawBall({ x, y }, { color, radius, opacity = 1 }) {
      ballVertices.push(x, y, radius, color[0], color[1], color[2], opacity);
    },
  };
}
