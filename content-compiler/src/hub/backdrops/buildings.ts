import { pickItem, type Random } from '@tawny/domain/random';

import {
  drawGround,
  fillPath,
  repeatShape,
  scatterShapes,
  strokePath,
  traceCircle,
  traceDot,
  traceGrid,
  traceHills,
} from '../shapes';

const BOOK_COLORS = ['#C2613F', '#D9A441', '#4F8F7B', '#5B73A8'];
const PAINT_COLORS = ['#FB7185', '#FBBF24', '#38BDF8', '#34D399', '#A78BFA'];
const GLASSWARE_OUTLINES = [
  'l14-28v-16h10v16l14 28z',
  'v-34h26v34z',
  'v-46h9v46zm14 0v-38h9v38z',
  'a17 17 0 0 1 3-31v-16h10v16a17 17 0 0 1 3 31z',
];

export function drawCity(random: Random): string {
  const traceTowers = (minTop: number, maxTop: number): string =>
    scatterShapes(
      random,
      22,
      (x) =>
        `M${x - 30} 300V${random.drawInteger(minTop, maxTop)}h${random.drawInteger(34, 56)}V300z`,
    );
  const nearTowers = repeatShape(15, (index) => {
    const top = random.drawInteger(205, 262);
    const windows = repeatShape(
      5,
      () =>
        `M${index * 60 + 10 + 14 * random.drawInteger(0, 2)} ${top + 10 + 15 * random.drawInteger(0, 4)}h7v8h-7z`,
    );
    return fillPath(`M${index * 60} 300V${top}h56V300z`, '#3B3671') + fillPath(windows, '#FDE68A');
  });
  return (
    drawGround('#8F9BEA', '#FFD9B8', 0.5) +
    fillPath(traceTowers(90, 190), '#9D8FD0', 0.35) +
    fillPath(traceTowers(160, 230), '#7669B3', 0.6) +
    nearTowers
  );
}

export function drawRuins(random: Random): string {
  const columns = repeatShape(11, (index) => {
    const left = index * 84 + random.drawInteger(0, 16);
    const isBroken = random.drawInteger(0, 2) === 0;
    return isBroken
      ? `M${left} 270V${random.drawInteger(170, 220)}l9 9 7-5 10 12V270z`
      : `M${left} 270V112l-8-8v-9h42v9l-8 8V270z`;
  });
  return (
    drawGround('#F4B98A', '#FDF0D5', 0.6) +
    fillPath(traceHills(random, 215, 50, 260), '#E9C59B', 0.7) +
    fillPath(columns, '#C99868', 0.42) +
    fillPath('M0 258h900v42H0z', '#C99868') +
    fillPath('M0 278h900v22H0z', '#A9774D')
  );
}

export function drawLab(random: Random): string {
  const traceGlassware = (baseY: number): string =>
    repeatShape(
      12,
      (index) =>
        `M${index * 76 + random.drawInteger(0, 30)} ${baseY}${pickItem(GLASSWARE_OUTLINES, random)}`,
    );
  return (
    drawGround('#C9F2EC', '#9ADBE6', 0.75) +
    strokePath(traceGrid(50), '#fff', 1.5, 0.35) +
    fillPath(`${traceGlassware(66)}M0 66h900v5H0z`, '#0E7490', 0.14) +
    fillPath(traceGlassware(256), '#0E7490', 0.16) +
    fillPath('M0 256h900v44H0z', '#16788C') +
    fillPath('M0 256h900v9H0z', '#F0FDFA')
  );
}

export function drawLibrary(random: Random): string {
  const books = BOOK_COLORS.map((color) => {
    const spines = repeatShape(3, (shelfIndex) =>
      scatterShapes(
        random,
        14,
        (x) =>
          `M${x - (x % 18)} ${92 + shelfIndex * 100}v-${random.drawInteger(52, 78)}h16V${92 + shelfIndex * 100}`,
      ),
    );
    return fillPath(spines, color, 0.3);
  });
  const shelves = repeatShape(3, (shelfIndex) => `M0 ${96 + shelfIndex * 100}h900`);
  return (
    drawGround('#4A2B20', '#2C1913', 0.4) + books.join('') + strokePath(shelves, '#7C4A2D', 8, 0.8)
  );
}

export function drawStage(random: Random): string {
  const beams = [330, 570].map((x) =>
    fillPath(`M${x + random.drawInteger(-50, 50)} -20L580 268H320z`, '#FEF3C7', 0.22),
  );
  const folds = repeatShape(9, (index) => `M${index * 28} 0v262M${900 - index * 28} 0v262`);
  return (
    drawGround('#4C1D95', '#9D4BB0', 0.8) +
    strokePath(scatterShapes(random, 50, traceDot), '#FDE68A', 2.5, 0.5) +
    fillPath('M0 252h900v48H0z', '#35143F') +
    beams.join('') +
    '<ellipse cx="450" cy="268" rx="132" ry="16" fill="#FDE68A" fill-opacity=".4"/>' +
    fillPath('M0 0h300q-8 130-58 190l8 76H0zM900 0H600q8 130 58 190l-8 76h250z', '#B91C4B') +
    strokePath(folds, '#7F1238', 7, 0.6)
  );
}

export function drawStudio(random: Random): string {
  const strokes = PAINT_COLORS.map(
    (color) =>
      strokePath(
        scatterShapes(random, 3, (x, y) => `M${x} ${y}q50-${random.drawInteger(20, 60)} 120-24`),
        color,
        38,
        0.24,
      ) +
      fillPath(
        scatterShapes(random, 6, (x, y) => traceCircle(x, y, random.drawInteger(2, 8))),
        color,
        0.7,
      ),
  );
  return drawGround('#FFF8EE', '#FDE9E4', 0.8) + strokes.join('');
}
