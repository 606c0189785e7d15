import {
  type Attributes,
  readFlag,
  readNumber,
  type ShorthandContext,
  TemplateError,
} from './shorthand';
import { interpolateText, type Scope } from '../../expressions';
import {
  createElement,
  getTextContent,
  isElement,
  type Point,
  type SvgAttributes,
  type SvgElement,
  type SvgNode,
} from '../svgElement';
import {
  breakLines,
  createText,
  DEFAULT_FONT_SIZE,
  FONT_FAMILIES,
  type FontName,
  LINE_HEIGHT_EM,
} from '../text';

interface TextBlock {
  width: number;
  height: number;
  /** Returns no element for empty text. */
  drawText(position: Point, anchor?: string): SvgElement[];
}

interface TextRun {
  text: string;
  attributes: SvgAttributes;
  baselineShift: number;
}

const BASELINE_SHIFTS_EM: Record<string, number> = { tspan: 0, b: 0, sub: 0.22, sup: -0.36 };
const SCRIPT_SIZE_RATIO = 0.78;

/** react-native-svg's parser drops a text node of white space unless it has a zero-width space. */
const PRESERVED_SPACE = ' \u200B';

function readFont(attributes: Attributes): FontName {
  if (readFlag(attributes, 'mono')) {
    return 'mono';
  }
  return readFlag(attributes, 'bold') ? 'bold' : 'regular';
}

function createRun(node: SvgNode, size: number, scope: Scope): TextRun {
  const text = interpolateText(getTextContent(node), scope).replace(/ +/g, ' ');
  if (!isElement(node)) {
    return { text, attributes: {}, baselineShift: 0 };
  }
  const shiftEm = BASELINE_SHIFTS_EM[node.name];
  const { color, fill = color, bold, ...unknownAttributes } = node.attributes;
  if (shiftEm === undefined || Object.keys(unknownAttributes).length > 0) {
    throw new TemplateError(
      `expected <b>, <sub>, <sup> or <tspan> with only color and bold inside text, received <${[node.name, ...Object.keys(unknownAttributes)].join(' ')}>`,
    );
  }
  const isBold =
    node.name === 'b' || readFlag({ bold: interpolateText(bold ?? '', scope) }, 'bold');
  const attributes = {
    fill: fill && interpolateText(fill, scope),
    'font-family': isBold ? FONT_FAMILIES.bold : undefined,
    'font-size': shiftEm === 0 ? undefined : size * SCRIPT_SIZE_RATIO,
  };
  return { text, attributes, baselineShift: shiftEm * size };
}

/** Returns spans for the characters from `start` to `end` of the concatenated `runs`. */
function sliceRuns(runs: TextRun[], start: number, end: number): SvgNode[] {
  const spans: SvgNode[] = [];
  let runStart = 0;
  let previousShift = 0;
  for (const { text, attributes, baselineShift } of runs) {
    const slice = text.substring(start - runStart, end - runStart);
    runStart += text.length;
    if (slice) {
      const dy = baselineShift - previousShift || undefined;
      spans.push(
        createElement('tspan', { ...attributes, dy }, [slice === ' ' ? PRESERVED_SPACE : slice]),
      );
      previousShift = baselineShift;
    }
  }
  return spans;
}

function splitRunsIntoLines(runs: TextRun[], lines: string[]): SvgNode[][] {
  const plainText = runs.map((run) => run.text).join('');
  let end = 0;
  return lines.map((line) => {
    const words = line.split(' ');
    const start = plainText.indexOf(words[0] ?? '', end);
    for (const word of words) {
      end = plainText.indexOf(word, end) + word.length;
    }
    return sliceRuns(runs, start, end);
  });
}

/** Wraps and measures the content of `element` in the style of its attributes. */
export function layOutText(
  { attributes, children }: SvgElement,
  { scope, measureText }: ShorthandContext,
  maxWidth = Infinity,
): TextBlock {
  const style = {
    size: readNumber(attributes, 'size', DEFAULT_FONT_SIZE),
    font: readFont(attributes),
  };
  const runs = children.map((child) => createRun(child, style.size, scope));
  const plainText = runs
    .map((run) => run.text)
    .join('')
    .trim();
  const lines = breakLines(plainText, maxWidth, (line) => measureText(line, style));
  const content = children.some(isElement) ? splitRunsIntoLines(runs, lines) : lines;
  const fill = attributes.fill ?? attributes.color;
  const hasHalo = readFlag(attributes, 'halo');
  return {
    width: Math.max(...lines.map((line) => measureText(line, style))),
    height: lines.length * style.size * LINE_HEIGHT_EM,
    drawText: (position, anchor) =>
      plainText ? [createText(content, { ...style, ...position, anchor, fill, hasHalo })] : [],
  };
}

/** Draws `block` so that its nearest edge is `gap` from `origin` along the unit vector `direction`. */
export function drawTextBeside(
  block: TextBlock,
  origin: Point,
  direction: Point,
  gap: number,
): SvgElement[] {
  const distance =
    gap + (Math.abs(direction.x) * block.width + Math.abs(direction.y) * block.height) / 2;
  return block.drawText({
    x: origin.x + direction.x * distance,
    y: origin.y + direction.y * distance,
  });
}
