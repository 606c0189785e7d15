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
} from '../shapes';

const SKETCH_OUTLINES = [
  'h56v-42zm46 0v-10h10',
  'a1 1 0 0 0 48 0a1 1 0 0 0-48 0m24 0l17-17',
  'q12-36 24 0t24 0t24 0',
  'h32v32h-32zl12-12h32v32l-12 12m0-32l12-12',
  'v48h60m-54-6q34 0 46-40',
  'h18m-9-9v18m22-13h18m-18 8h18',
];

function traceSketches(random: Random): string {
  return [48, 150, 256]
    .map((rowY) =>
      repeatShape(8, (index) => {
        const isBehindSubject = rowY === 150 && (index === 3 || index === 4);
        const start = `M${index * 112 + random.drawInteger(0, 36)} ${rowY + random.drawInteger(-18, 14)}`;
        return isBehindSubject ? '' : start + pickItem(SKETCH_OUTLINES, random);
      }),
    )
    .join('');
}

export function drawPaper(random: Random): string {
  const words = repeatShape(
    9,
    (lineIndex) =>
      `M286 ${52 + lineIndex * 26}${repeatShape(6, () => `h${random.drawInteger(26, 52)}m13 0`)}`,
  );
  const drawSheet = (angle: number, color: string, markup = ''): string =>
    `<g transform="rotate(${angle} 450 150)">${fillPath('M260 26h392v320H260z', '#7C4A1D', 0.14)}${fillPath('M254 20h392v320H254z', color)}${markup}</g>`;
  return (
    drawGround('#E9C894', '#D3A467') +
    drawSheet(random.drawInteger(8, 16), '#F3DFB8') +
    drawSheet(-random.drawInteger(8, 14), '#F8E9C9') +
    drawSheet(random.drawInteger(-4, 4), '#FFF8E7', strokePath(words, '#B08A55', 4, 0.2))
  );
}

export function drawChalkboard(random: Random): string {
  return (
    drawGround('#23594B', '#173F37', 0.2) +
    strokePath(traceSketches(random), '#fff', 2, 0.24) +
    fillPath('M0 286h900v14H0z', '#B9834F') +
    strokePath(`M${random.drawInteger(260, 620)} 282h24`, '#fff', 7)
  );
}

export function drawBlueprint(random: Random): string {
  return (
    drawGround('#2467C9', '#173F8F', 0.28) +
    strokePath(traceGrid(20), '#fff', 1, 0.08) +
    strokePath(traceGrid(100), '#fff', 1, 0.16) +
    strokePath(traceSketches(random), '#DBEAFE', 1.5, 0.4)
  );
}

export function drawCircuit(random: Random): string {
  const tracks = repeatShape(44, (index) => {
    const direction = index % 2 === 0 ? 1 : -1;
    const bend = `l${pickItem([-14, 14], random)} ${14 * direction}v${random.drawInteger(8, 40) * direction}`;
    return `M${index * 21} ${150 - 150 * direction}v${random.drawInteger(8, 70) * direction}${bend}a1 1 0 0 0 0 ${9 * direction}a1 1 0 0 0 0 ${-9 * direction}`;
  });
  return (
    drawGround('#0F3B52', '#0F5F63', 0.35) +
    strokePath(tracks, '#5EEAD4', 2, 0.3) +
    strokePath(scatterShapes(random, 20, traceDot), '#99F6E4', 3, 0.7)
  );
}

export function drawNetwork(random: Random): string {
  const nodeColumns = Array.from({ length: 10 }, (_value, columnIndex) =>
    [35, 150, 265].map(
      (y) =>
        `${columnIndex * 100 + random.drawInteger(-24, 24)} ${y + random.drawInteger(-34, 34)}`,
    ),
  );
  const edges = nodeColumns.flatMap((nodes, columnIndex) =>
    nodes.flatMap((node) =>
      (nodeColumns[columnIndex + 1] ?? []).map((nextNode) => `M${node} ${nextNode}`),
    ),
  );
  const dots = nodeColumns
    .flat()
    .map((node) => `M${node}h.1`)
    .join('');
  return (
    drawGround('#312E81', '#6D3BC4', 0.35) +
    strokePath(edges.join(''), '#C7D2FE', 1, 0.2) +
    strokePath(dots, '#A5B4FC', 20, 0.16) +
    strokePath(dots, '#C7D2FE', 7, 0.8)
  );
}

export function drawCells(random: Random): string {
  const cells = repeatShape(27, (index) => {
    const x =
      Math.floor(index / 3) * 104 + (index % 3 === 1 ? 60 : 10) + random.drawInteger(-10, 10);
    const y = (index % 3) * 125 + random.drawInteger(10, 40);
    return (
      traceCircle(x, y, random.drawInteger(26, 44)) +
      traceCircle(x + random.drawInteger(-10, 10), y + 6, 8)
    );
  });
  return (
    drawGround('#FFE1E6', '#FBB6CB', 0.75) +
    fillPath(cells, '#fff', 0.25) +
    strokePath(cells, '#E1598A', 2.5, 0.18)
  );
}

export function drawRipples(random: Random): string {
  const spacing = random.drawInteger(38, 56);
  const [topColor, bottomColor] = pickItem(
    [
      ['#8B7CF0', '#F2A7CF'],
      ['#6C8EF2', '#C9A9F5'],
      ['#B17BE6', '#FBBF9C'],
    ] as const,
    random,
  );
  const sparkles = scatterShapes(
    random,
    16,
    (x, y) => `M${x} ${y}q7 0 7-7q0 7 7 7q-7 0-7 7q0-7-7-7`,
  );
  return (
    drawGround(topColor, bottomColor) +
    repeatShape(6, (index) =>
      fillPath(traceCircle(450, 150, 118 + index * spacing), '#fff', 0.09),
    ) +
    fillPath(sparkles, '#fff', 0.75)
  );
}

export function drawChart(random: Random): string {
  const tops = Array.from(
    { length: 19 },
    (_value, index) => 285 - index * 11 - random.drawInteger(0, 50),
  );
  const bars = tops.map((top, index) => `M${index * 50 - 17} 300V${top}h34V300z`).join('');
  const line = `M${tops.map((top, index) => `${index * 50} ${top - 36}`).join(' ')}`;
  return (
    drawGround('#E3F8EC', '#A8E6CF', 0.7) +
    strokePath(traceGrid(50), '#047857', 1, 0.08) +
    fillPath(bars, '#10B981', 0.2) +
    strokePath(line, '#059669', 3, 0.35)
  );
}
