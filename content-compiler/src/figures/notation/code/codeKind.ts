import {
  BASELINE_OFFSET_EM,
  createElement,
  FONT_FAMILIES,
  type SvgElement,
} from '@tawny/domain/figures';
import { z } from 'zod';

import { SourceError } from '../../../sources/SourceError';
import {
  CENTER_X,
  CONTENT_WIDTH,
  createLinesSchema,
  createSyntaxError,
  drawBox,
  MARGIN,
  parseLabel,
} from '../../diagrams/primitives';
import {
  booleanSchema,
  defineFigureKind,
  type FigureLayout,
  measureText,
  textSchema,
} from '../../toolkit';

const MAX_LINE_COUNT = 24;
const FONT_SIZES = [14, 13, 12];
const LINE_HEIGHT = 21;
const PADDING = 10;
const TAB_SPACES = '    ';

/**
 * Each word and symbol is positioned on its own: SVG collapses runs of spaces, and the font's
 * ligatures would show `!=` as `≠`, which a learner cannot type.
 */
const RUN_PATTERN = /[\p{L}\p{M}\p{N}]+(?:_[\p{L}\p{N}]+)*|[^]/gu;

const codeSchema = z.strictObject({
  source: z
    .string()
    .transform((source) =>
      source
        .replaceAll('\t', TAB_SPACES)
        .trimEnd()
        .split('\n')
        .map((line) => line.trimEnd()),
    )
    .refine(
      (lines) => lines.length <= MAX_LINE_COUNT && lines.some(Boolean),
      `expected 1 to ${MAX_LINE_COUNT} lines of code`,
    ),
  language: textSchema.toLowerCase().default('text'),
  mark: createLinesSchema(0, MAX_LINE_COUNT).default([]),
  numbers: booleanSchema.default(false),
});

/** Parses marks such as `2, 4-5 @red` into a hue for each line index. */
function parseMarks(marks: string[], lineCount: number): Map<number, string> {
  const hueByLineIndex = new Map<number, string>();
  for (const { title, hue = 'yellow' } of marks.map(parseLabel)) {
    for (const range of title.split(',')) {
      const [first = NaN, last = first] = range.split(/[-–]|to/).map(Number);
      if (!(Number.isInteger(first) && first >= 1 && first <= last && last <= lineCount)) {
        throw createSyntaxError(
          `a mark such as "2" or "2-3" within lines 1 to ${lineCount}`,
          range,
        );
      }
      for (let lineNumber = first; lineNumber <= last; lineNumber++)
        hueByLineIndex.set(lineNumber - 1, hue);
    }
  }
  return hueByLineIndex;
}

function chooseFontSize(lines: string[], gutter: string): number {
  let problems: string[] = [];
  for (const size of FONT_SIZES) {
    const measureCode = (text: string): number => measureText(text, { size, font: 'mono' });
    const maxWidth = CONTENT_WIDTH - 2 * PADDING - measureCode(gutter);
    const maxLength = Math.floor(maxWidth / measureCode(' '));
    problems = lines
      .filter((line) => measureCode(line) > maxWidth)
      .map(
        (line) =>
          `expected at most ${maxLength} characters in a code line, received ${line.length}: ${line.trim()}`,
      );
    if (problems.length === 0) return size;
  }
  throw new SourceError(problems);
}

async function renderCode({
  source: lines,
  language,
  mark,
  numbers,
}: z.infer<typeof codeSchema>): Promise<FigureLayout> {
  const { highlightCode } = await import('./highlightCode');
  const gutter = numbers ? `${lines.length}  ` : '';
  const size = chooseFontSize(lines, gutter);
  const measureCode = (text: string): number => measureText(text, { size, font: 'mono' });
  const getLineY = (lineIndex: number): number => PADDING + (lineIndex + 0.5) * LINE_HEIGHT;
  const drawRun = (text: string, x: number, lineIndex: number, fill: string): SvgElement =>
    createElement('text', { x, y: getLineY(lineIndex) + BASELINE_OFFSET_EM * size, fill }, [text]);

  const left = MARGIN + PADDING + measureCode(gutter);
  const runs = numbers
    ? lines.map((_, index) =>
        drawRun(`${index + 1}`, left - measureCode(`${index + 1}  `), index, 'muted'),
      )
    : [];
  let cursor = { x: left, lineIndex: 0 };
  for (const { text, color } of highlightCode(lines.join('\n'), language)) {
    for (const [run] of text.matchAll(RUN_PATTERN)) {
      if (run.trim()) runs.push(drawRun(run, cursor.x, cursor.lineIndex, color));
      cursor =
        run === '\n'
          ? { x: left, lineIndex: cursor.lineIndex + 1 }
          : { ...cursor, x: cursor.x + measureCode(run) };
    }
  }

  const height = lines.length * LINE_HEIGHT + 2 * PADDING;
  const marks = [...parseMarks(mark, lines.length)].flatMap(([lineIndex, hue]) => {
    const row = { x: CENTER_X, y: getLineY(lineIndex), width: CONTENT_WIDTH, height: LINE_HEIGHT };
    return [
      drawBox(row, { fill: `${hue}-soft` }),
      drawBox({ ...row, x: MARGIN + 1.5, width: 3 }, { fill: `${hue}-mid` }),
    ];
  });
  return {
    height,
    elements: [
      drawBox(
        { x: CENTER_X, y: height / 2, width: CONTENT_WIDTH, height },
        { rx: 10, fill: 'surface' },
      ),
      ...marks,
      createElement('g', { 'font-family': FONT_FAMILIES.mono, 'font-size': size }, runs),
    ],
  };
}

export const codeKind = defineFigureKind(codeSchema, renderCode);
