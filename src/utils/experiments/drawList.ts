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

/** Collects one frame's vertices in the layouts of `createExperimentRenderer`. */
export interface DrawList {
  shapeVertices: number[];
  ballVertices: number[];
  /** A line with round caps. A `blur` as large as `radius` makes it a glow. */
  drawLine(
    start: Point,
    end: Point,
    color: Rgb,
    radius: number,
    opacity?: number,
    blur?: number,
  ): void;
  drawTriangle(corners: Point[], color: Rgb, opacity: number): void;
  /** Balls cost one vertex each, and cover all lines and triangles. */
  drawBall(center: Point, color: Rgb, radius: number, opacity?: number): void;
}

export function createDrawList(): DrawList {
  const shapeVertices: number[] = [];
  const ballVertices: number[] = [];
  return {
    shapeVertices,
    ballVertices,
    drawLine(start, end, color, radius, opacity = 1, blur = EDGE_BLUR) {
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
    drawTriangle(corners, color, opacity) {
      // An offset of zero inside a unit capsule gives full coverage.
      corners.forEach(({ x, y }) =>
        shapeVertices.push(x, y, 0, 0, 0, 1, EDGE_BLUR, ...color, opacity),
      );
    },
    drawBall({ x, y }, color, radius, opacity = 1) {
      ballVertices.push(x, y, radius, color[0], color[1], color[2], opacity);
    },
  };
}
