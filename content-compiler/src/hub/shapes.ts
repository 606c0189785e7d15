import { SCENE_HEIGHT, SCENE_WIDTH } from '@tawny/domain/hub';
import type { Random } from '@tawny/domain/random';

export type Coordinates = [x: number, y: number];
type GradientStop = [offset: number, color: string, opacity: number];

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

/** Draws one shape at a random point in each of `count` equal columns of the canvas. */
export function scatterShapes(
  random: Random,
  count: number,
  drawShape: (x: number, y: number) => string,
): string {
  const columnWidth = Math.ceil(SCENE_WIDTH / count);
  return repeatShape(count, (index) =>
    drawShape(
      index * columnWidth + random.drawInteger(0, columnWidth),
      random.drawInteger(0, SCENE_HEIGHT),
    ),
  );
}

export function fillPath(pathData: string, color: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function strokePath(pathData: string, color: string, width: number, opacity = 1): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round"/>`;
}

/** Returns path data that `strokePath` draws as a dot, in a third of the bytes of a circle. */
export function traceDot(x: number, y: number): string {
  return `M${Math.round(x)} ${Math.round(y)}h.1`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  return `M${Math.round(x - radius)} ${Math.round(y)}a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0`;
}

function formatStops(stops: GradientStop[]): string {
  return stops
    .map(
      ([offset, color, opacity]) =>
        `<stop offset="${offset}" stop-color="${color}"${opacity < 1 ? ` stop-opacity="${opacity}"` : ''}/>`,
    )
    .join('');
}

export function defineRadialGradient(id: string, stops: GradientStop[]): string {
  return `<defs><radialGradient id="${id}">${formatStops(stops)}</radialGradient></defs>`;
}

export function defineVerticalGradient(id: string, stops: GradientStop[]): string {
  return `<defs><linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${formatStops(stops)}</linearGradient></defs>`;
}

/** A gradient stands in for a blur filter, which react-native-svg renders slowly. */
export function defineGlow(id: string, color: string, opacity: number): string {
  return defineRadialGradient(id, [
    [0, color, opacity],
    [0.45, color, Number((opacity * 0.4).toFixed(2))],
    [1, color, 0],
  ]);
}

export function fillEllipse(
  gradientId: string,
  [x, y]: Coordinates,
  radiusX: number,
  radiusY = radiusX,
): string {
  return `<ellipse cx="${Math.round(x)}" cy="${Math.round(y)}" rx="${Math.round(radiusX)}" ry="${Math.round(radiusY)}" fill="url(#${gradientId})"/>`;
}

/** Fills the canvas with a vertical gradient, with a glow behind the subject. */
export function drawGround(topColor: string, bottomColor: string, glowOpacity = 0.35): string {
  return (
    defineVerticalGradient('ground', [
      [0, topColor, 1],
      [1, bottomColor, 1],
    ]) +
    `<rect width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}" fill="url(#ground)"/>` +
    defineGlow('light', '#fff', glowOpacity) +
    fillEllipse('light', [SCENE_WIDTH / 2, SCENE_HEIGHT / 2], 250, 200)
  );
}

/** Returns the path data of the area below a wave around `baseY`. */
export function traceHills(random: Random, baseY: number, amplitude: number, span = 180): string {
  const curves = repeatShape(Math.ceil(SCENE_WIDTH / span) + 2, (index) => {
    const height = random.drawInteger(Math.round(amplitude / 2), amplitude);
    return `q${span / 2} ${index % 2 === 0 ? -height : height} ${span} 0`;
  });
  return `M${-random.drawInteger(0, 2 * span)} ${baseY}${curves}V${SCENE_HEIGHT}H0z`;
}

export function traceGrid(cellSize: number): string {
  return (
    repeatShape(
      Math.ceil(SCENE_WIDTH / cellSize),
      (index) => `M${index * cellSize} 0v${SCENE_HEIGHT}`,
    ) +
    repeatShape(
      Math.ceil(SCENE_HEIGHT / cellSize),
      (index) => `M0 ${index * cellSize}h${SCENE_WIDTH}`,
    )
  );
}

export function drawStars(random: Random): string {
  return (
    strokePath(scatterShapes(random, 90, traceDot), '#fff', 1.2, 0.5) +
    strokePath(scatterShapes(random, 30, traceDot), '#DBEAFE', 2, 0.8) +
    strokePath(scatterShapes(random, 9, traceDot), '#FEF3C7', 3)
  );
}
