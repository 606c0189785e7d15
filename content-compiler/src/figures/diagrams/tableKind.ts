import { getShade, type SvgElement } from '@tawny/domain/figures';
import { z } from 'zod';

import { booleanSchema, defineFigureKind, type FigureLayout } from '../toolkit';
import {
  allowShorthand,
  type BlockOptions,
  CENTER_X,
  CONTENT_WIDTH,
  createSyntaxError,
  drawBlock,
  drawBox,
  drawPolyline,
  getMaxSize,
  type Label,
  lineSchema,
  MARGIN,
  measureBlock,
  parseLabel,
  splitLines,
  sumValues,
} from './primitives';
import { SourceError } from '../../sources/SourceError';

const MAX_COLUMN_COUNT = 12;
const PADDING_Y = 7;
const NUMERIC_PATTERN = /^[-+−~≈<>]? ?[$£€¥]?\d[\d,. ]*\s?\S{0,4}$|^[-–—?]?$/;
const MAX_SYMBOL_LENGTH = 2;
const REGULAR_STYLE = { size: 13, paddingX: 8 };
const COMPACT_STYLES = [
  { size: 12, paddingX: 6 },
  { size: 12, paddingX: 3 },
];

const tableSchema = z.strictObject({
  rows: z.preprocess(
    splitLines,
    z
      .array(z.union([z.array(z.string()), lineSchema]))
      .min(1)
      .max(14),
  ),
  header: booleanSchema.default(true),
});

interface Cell extends Pick<BlockOptions, 'font'> {
  label: Label;
}

/** Where a row has spaced separators, a bar without spaces is text, as in `|x|`. */
function splitCells(row: string): string[] {
  const cells = row.split(/(?<=^|\s)\|(?=\s|$)/);
  return cells.length > 1 ? cells : row.split('|');
}

function parseRows({ rows, header }: z.infer<typeof tableSchema>): Cell[][] {
  const sourceRows = rows.map((row) => (typeof row === 'string' ? splitCells(row) : row));
  const columnCount = Math.min(MAX_COLUMN_COUNT, sourceRows[0]?.length ?? 0);
  const hasRowHeaders = header && parseLabel(sourceRows[0]?.[0] ?? '').title === '';
  return sourceRows.map((cells, rowIndex) => {
    if (cells.length !== columnCount)
      throw createSyntaxError(`${columnCount} cells in table row ${rowIndex + 1}`, cells.join('|'));
    return cells.map((cell, columnIndex) => {
      const isHeader = (header && rowIndex === 0) || (hasRowHeaders && columnIndex === 0);
      return { label: parseLabel(cell), font: isHeader ? 'bold' : 'regular' };
    });
  });
}

function listColumns(rows: Cell[][]): Cell[][] {
  return (rows[0] ?? []).map((_, index) => rows.flatMap((row) => row[index] ?? []));
}

/** Gives each column its longest word, then shares the rest in proportion to the text that wraps. */
function fitColumns(columns: Cell[][]): { size: number; paddingX: number; widths: number[] } {
  let requiredWidth = 0;
  for (const style of [REGULAR_STYLE, ...COMPACT_STYLES]) {
    const measureColumn = (cells: Cell[], maxWidth: number): number =>
      Math.ceil(
        getMaxSize(
          cells.map(({ label, font }) => measureBlock(label, { maxWidth, size: style.size, font })),
        ).width,
      ) +
      2 * style.paddingX;
    const ranges = columns.map((cells) => ({
      min: measureColumn(cells, 0),
      max: measureColumn(cells, CONTENT_WIDTH),
    }));
    const unwrappedWidth = sumValues(ranges.map(({ max }) => max));
    requiredWidth = sumValues(ranges.map(({ min }) => min));
    if (unwrappedWidth <= CONTENT_WIDTH) {
      return {
        ...style,
        widths: ranges.map(({ max }) => max + (CONTENT_WIDTH - unwrappedWidth) / columns.length),
      };
    }
    if (style !== REGULAR_STYLE && requiredWidth <= CONTENT_WIDTH) {
      const ratio = (CONTENT_WIDTH - requiredWidth) / (unwrappedWidth - requiredWidth);
      return { ...style, widths: ranges.map(({ min, max }) => min + (max - min) * ratio) };
    }
  }
  throw new SourceError(
    `table needs a width of ${requiredWidth} px, expected at most ${CONTENT_WIDTH}: remove a column or shorten the longest words`,
  );
}

function getColumnAnchor(cells: Cell[], columnIndex: number): 'start' | 'middle' | 'end' {
  if (cells.every(({ label }) => label.title.length <= MAX_SYMBOL_LENGTH)) return 'middle';
  return columnIndex > 0 && cells.every(({ label }) => NUMERIC_PATTERN.test(label.title))
    ? 'end'
    : 'start';
}

function renderTable(source: z.infer<typeof tableSchema>): FigureLayout {
  const rows = parseRows(source);
  const { size, paddingX, widths } = fitColumns(listColumns(rows));
  const anchors = listColumns(rows.slice(source.header ? 1 : 0)).map(getColumnAnchor);
  const elements: SvgElement[] = [];
  let top = MARGIN;

  rows.forEach((cells, rowIndex) => {
    const blocks = cells.map(({ label, font }, index) =>
      measureBlock(label, { maxWidth: (widths[index] ?? 0) - 2 * paddingX, size, font }),
    );
    const height = Math.max(size, getMaxSize(blocks).height) + 2 * PADDING_Y;
    const y = top + height / 2;
    top += height;
    elements.push(
      source.header && rowIndex === 0
        ? drawBox({ x: CENTER_X, y, width: CONTENT_WIDTH, height }, { rx: 7, fill: 'grey-soft' })
        : drawPolyline(
            [
              { x: MARGIN, y: top },
              { x: MARGIN + CONTENT_WIDTH, y: top },
            ],
            'line',
          ),
    );
    blocks.forEach((block, index) => {
      const { hue } = block.label;
      const width = widths[index] ?? 0;
      const left = MARGIN + sumValues(widths.slice(0, index));
      const anchor = anchors[index] ?? 'middle';
      const anchorX = {
        start: left + paddingX,
        middle: left + width / 2,
        end: left + width - paddingX,
      };
      if (hue) {
        elements.push(
          drawBox(
            { x: anchorX.middle, y, width: width - 2, height: height - 4 },
            { rx: 6, fill: getShade(hue, 'soft') },
          ),
        );
      }
      elements.push(...drawBlock(block, { x: anchorX[anchor], y, anchor, fill: hue }));
    });
  });
  return { height: top + MARGIN, elements };
}

export const tableKind = defineFigureKind(allowShorthand('rows', tableSchema), renderTable);
