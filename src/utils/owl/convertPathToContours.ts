import { SVGPathData } from 'svg-pathdata';

import { ORIGIN, type Vector } from './layers';

/** Tangents are relative to `point`, as Lottie requires. */
interface Vertex {
  point: Vector;
  inTangent: Vector;
  outTangent: Vector;
}

export interface Contour {
  vertices: Vertex[];
  isClosed: boolean;
}

function createVertex(x: number, y: number, inTangent = ORIGIN): Vertex {
  return { point: [x, y], inTangent, outTangent: ORIGIN };
}

/** Converts SVG path data to one cubic Bézier contour per subpath. */
export function convertPathToContours(path: string): Contour[] {
  // `false` keeps the Z commands, which mark the closed contours.
  const { commands } = new SVGPathData(path)
    .toAbs()
    .normalizeHVZ(false)
    .normalizeST()
    .qtToC()
    .aToC();
  const contours: Contour[] = [];

  for (const command of commands) {
    if (command.type === SVGPathData.MOVE_TO) {
      contours.push({ vertices: [createVertex(command.x, command.y)], isClosed: false });
      continue;
    }
    const contour = contours.at(-1);
    const previousVertex = contour?.vertices.at(-1);
    if (!contour || !previousVertex) {
      throw new SyntaxError(`path "${path}" must start with an M command`);
    }
    if (command.type === SVGPathData.LINE_TO) {
      contour.vertices.push(createVertex(command.x, command.y));
    } else if (command.type === SVGPathData.CURVE_TO) {
      const { x, y, x1, y1, x2, y2 } = command;
      const [previousX, previousY] = previousVertex.point;
      previousVertex.outTangent = [x1 - previousX, y1 - previousY];
      contour.vertices.push(createVertex(x, y, [x2 - x, y2 - y]));
    } else if (command.type === SVGPathData.CLOSE_PATH) {
      contour.isClosed = true;
    }
  }
  return contours;
}
