import { FIGURE_WIDTH, getDistance, MIN_FONT_SIZE, type Point } from '@tawny/domain/figures';

import type { TextBox } from './textBoxes';

/** Text boxes include side bearings, so an overlap this small is not visible. */
const TOLERANCE_PX = 1;
const FONT_SIZE_TOLERANCE_PX = 0.05;

/** Reports text that is too small or that leaves the view box. */
export function lintTextBox({ text, size, corners }: TextBox, height: number): string[] {
  const overflowByEdge = {
    left: Math.max(...corners.map(({ x }) => -x)),
    right: Math.max(...corners.map(({ x }) => x - FIGURE_WIDTH)),
    top: Math.max(...corners.map(({ y }) => -y)),
    bottom: Math.max(...corners.map(({ y }) => y - height)),
  };
  const problems = Object.entries(overflowByEdge)
    .filter(([, overflow]) => overflow > TOLERANCE_PX)
    .map(
      ([edge, overflow]) =>
        `text "${text}" overflows the ${edge} edge by ${Math.ceil(overflow)} px`,
    );
  if (size < MIN_FONT_SIZE - FONT_SIZE_TOLERANCE_PX) {
    problems.push(
      `text "${text}" is ${Number(size.toFixed(1))} px; expected at least ${MIN_FONT_SIZE} px`,
    );
  }
  return problems;
}

function listEdgeNormals({ corners }: TextBox): Point[] {
  return corners.slice(0, 2).map((corner, index) => {
    const next = corners[index + 1] ?? corner;
    const length = getDistance(corner, next);
    return { x: (next.y - corner.y) / length, y: (corner.x - next.x) / length };
  });
}

/** Returns the distance that one box must move along the unit vector `axis` to clear the other. */
function measureOverlap(first: TextBox, second: TextBox, axis: Point): number {
  const projectCorner = ({ x, y }: Point): number => x * axis.x + y * axis.y;
  const firstRange = first.corners.map(projectCorner);
  const secondRange = second.corners.map(projectCorner);
  return Math.min(
    Math.max(...firstRange) - Math.min(...secondRange),
    Math.max(...secondRange) - Math.min(...firstRange),
  );
}

/** Uses the separating axis theorem, because text may be rotated. */
function lintPair(first: TextBox, second: TextBox): string[] {
  const vertical = measureOverlap(first, second, { x: 0, y: 1 });
  const hasCollision =
    vertical > TOLERANCE_PX &&
    [first, second]
      .flatMap(listEdgeNormals)
      .every((axis) => measureOverlap(first, second, axis) > TOLERANCE_PX);
  if (!hasCollision) {
    return [];
  }
  const horizontal = measureOverlap(first, second, { x: 1, y: 0 });
  return [
    `text "${first.text}" collides with "${second.text}" by ${Math.ceil(horizontal)} px horizontally and ${Math.ceil(vertical)} px vertically`,
  ];
}

/** Reports collisions among `boxes`, and between them and `otherBoxes`. */
export function lintCollisions(boxes: TextBox[], otherBoxes: TextBox[] = []): string[] {
  return boxes.flatMap((box, index) =>
    [...boxes.slice(index + 1), ...otherBoxes].flatMap((other) => lintPair(box, other)),
  );
}
