import type { Vector } from './layers';

/** A star with fewer tips has a smaller inner radius, which keeps its tips narrow. */
const TIP_COUNT_AT_EQUAL_RADII = 11;

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const left = formatPoint(x - radiusX, y);
  const halfArc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${left}${halfArc} ${formatPoint(x + radiusX, y)}${halfArc} ${left}Z`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  return traceEllipse(x, y, radius, radius);
}

/** Returns one point per entry of `radii`, at equal angles clockwise from the top. */
function getRadialPoints(x: number, y: number, radii: number[]): Vector[] {
  return radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
  });
}

export function traceStar(x: number, y: number, radius: number, tipCount = 5): string {
  const innerRadius = (radius * tipCount) / TIP_COUNT_AT_EQUAL_RADII;
  const radii = Array.from({ length: tipCount }, () => [radius, innerRadius]).flat();
  const points = getRadialPoints(x, y, radii).map((point) => formatPoint(...point));
  return `M${points.join('L')}Z`;
}

export function traceSparkle(x: number, y: number, radius: number): string {
  return traceStar(x, y, radius, 4);
}

export function tracePetals(x: number, y: number, radius: number): string {
  const radii = Array.from({ length: 5 }, () => radius * 0.6);
  return getRadialPoints(x, y, radii)
    .map((point) => traceCircle(...point, radius / 2))
    .join('');
}

export function traceHeart(x: number, y: number, radius: number): string {
  const scalePoint = (unitX: number, unitY: number): string =>
    formatPoint(x + unitX * radius, y + unitY * radius);
  return [
    `M${scalePoint(0, -0.6)}`,
    `C${scalePoint(0.25, -1.1)} ${scalePoint(1, -0.95)} ${scalePoint(1, -0.3)}`,
    `C${scalePoint(1, 0.25)} ${scalePoint(0.45, 0.68)} ${scalePoint(0, 0.95)}`,
    `C${scalePoint(-0.45, 0.68)} ${scalePoint(-1, 0.25)} ${scalePoint(-1, -0.3)}`,
    `C${scalePoint(-1, -0.95)} ${scalePoint(-0.25, -1.1)} ${scalePoint(0, -0.6)}Z`,
  ].join('');
}
