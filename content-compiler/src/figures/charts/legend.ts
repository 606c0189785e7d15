import {
  createElement,
  createText,
  FIGURE_WIDTH,
  MIN_FONT_SIZE,
  type Point,
  type SvgElement,
} from '@tawny/domain/figures';

import { type FigureLayout, measureText } from '../toolkit';

export interface LegendEntry {
  label: string;
  color: string;
  symbol: 'line' | 'dashed' | 'dot' | 'square';
}

const LABEL_STYLE = { size: MIN_FONT_SIZE };
const SYMBOL_WIDTH = 22;
const ENTRY_GAP = 12;
const ROW_HEIGHT = 20;
const TOP_GAP = 6;

function measureEntry({ label }: LegendEntry): number {
  return SYMBOL_WIDTH + measureText(label, LABEL_STYLE);
}

function measureRow(row: LegendEntry[]): number {
  return row.reduce((width, entry) => width + measureEntry(entry) + ENTRY_GAP, -ENTRY_GAP);
}

function createSymbol({ symbol, color }: LegendEntry, { x, y }: Point): SvgElement {
  if (symbol === 'dot' || symbol === 'square') {
    return createElement('rect', {
      x: x + 6,
      y: y - 5,
      width: 10,
      height: 10,
      rx: symbol === 'dot' ? 5 : 3,
      fill: color,
    });
  }
  const dashStyle = symbol === 'dashed' ? { 'stroke-dasharray': '4 6', 'stroke-width': 2 } : {};
  return createElement('line', {
    x1: x + 2,
    x2: x + 16,
    y1: y,
    y2: y,
    stroke: color,
    'stroke-width': 3,
    ...dashStyle,
  });
}

/** Returns `layout` with centred rows of `entries` below it. */
export function appendLegend(layout: FigureLayout, entries: LegendEntry[]): FigureLayout {
  const rows: LegendEntry[][] = [];
  for (const entry of entries) {
    const lastRow = rows.at(-1);
    if (lastRow && measureRow([...lastRow, entry]) <= FIGURE_WIDTH) {
      lastRow.push(entry);
    } else {
      rows.push([entry]);
    }
  }
  const elements = rows.flatMap((row, rowIndex) =>
    row.flatMap((entry, index) => {
      const x = (FIGURE_WIDTH - measureRow(row)) / 2 + measureRow(row.slice(0, index)) + ENTRY_GAP;
      const y = layout.height + TOP_GAP + (rowIndex + 0.5) * ROW_HEIGHT;
      return [
        createSymbol(entry, { x, y }),
        createText(entry.label, { ...LABEL_STYLE, x: x + SYMBOL_WIDTH, y, anchor: 'start' }),
      ];
    }),
  );
  const legendHeight = rows.length > 0 ? TOP_GAP + rows.length * ROW_HEIGHT : 0;
  return {
    ...layout,
    height: layout.height + legendHeight,
    elements: [...layout.elements, ...elements],
  };
}
