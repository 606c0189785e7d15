import {
  createElement,
  isElement,
  type Point,
  type SvgAttributes,
  type SvgElement,
  type SvgNode,
} from './svgElement';

/** The names under which the app loads the fonts. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  bold: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const DEFAULT_FONT_SIZE = 13;
export const MIN_FONT_SIZE = 12;
export const LINE_HEIGHT_EM = 1.25;

/** Half of Inter's cap height: the distance from the visual centre of a line to its baseline. */
export const BASELINE_OFFSET_EM = 0.36;

export type FontName = keyof typeof FONT_FAMILIES;

export interface TextStyle {
  size?: number;
  font?: FontName;
}

export type MeasureText = (text: string, style?: TextStyle) => number;

/** `y` is the vertical centre of the whole block of lines. */
interface TextOptions extends TextStyle, Point {
  anchor?: string;
  fill?: string;
  /** Outlines the text in the card colour, so that it stays legible over lines. */
  hasHalo?: boolean;
}

/** Breaks at spaces and at every "\n". A word wider than `maxWidth` gets a line of its own. */
export function breakLines(
  text: string,
  maxWidth: number,
  measureLine: (line: string) => number,
): string[] {
  return text.split('\n').flatMap((paragraph) => {
    const lines: string[] = [];
    let line = '';
    for (const word of paragraph.trim().split(/ +/)) {
      const extendedLine = line ? `${line} ${word}` : word;
      if (line && measureLine(extendedLine) > maxWidth) {
        lines.push(line);
        line = word;
      } else {
        line = extendedLine;
      }
    }
    return [...lines, line];
  });
}

/** Inside a word or after a plural. Primes, as in f'(x) and A'B', and quotations do not match. */
const APOSTROPHE_PATTERN = /(\p{L})'(?=\p{L}?\p{Ll})|^([^']*\p{L}s)'/gu;

export function convertApostrophes(text: string): string {
  return text.includes("'") ? text.replace(APOSTROPHE_PATTERN, '$1$2’') : text;
}

function convertSpan(span: SvgNode): SvgNode {
  return isElement(span)
    ? { ...span, children: span.children.map(convertSpan) }
    : convertApostrophes(span);
}

const HALO_ATTRIBUTES: SvgAttributes = { fill: 'card', stroke: 'card', 'stroke-width': 3.5 };

/** A stroked copy goes below the text, because react-native-svg has no `paint-order`. */
function addHalo(text: SvgElement): SvgElement[] {
  return [createElement('text', { ...text.attributes, ...HALO_ATTRIBUTES }, text.children), text];
}

/** `text` is a string with "\n" line breaks, or its lines as strings or as lists of spans. */
export function createText(
  text: string | (string | SvgNode[])[],
  options: TextOptions,
): SvgElement {
  const { x, y, size = DEFAULT_FONT_SIZE, font = 'regular' } = options;
  const lines = typeof text === 'string' ? text.split('\n') : text;
  const elements = lines.flatMap((line, index) => {
    const offsetEm = (index - (lines.length - 1) / 2) * LINE_HEIGHT_EM + BASELINE_OFFSET_EM;
    const attributes = {
      x,
      y: y + offsetEm * size,
      'font-family': FONT_FAMILIES[font],
      'font-size': size,
      'text-anchor': options.anchor ?? 'middle',
      fill: options.fill ?? 'ink',
    };
    const spans = [line].flat();
    const element = createElement(
      'text',
      attributes,
      font === 'mono' ? spans : spans.map(convertSpan),
    );
    return options.hasHalo ? addHalo(element) : [element];
  });
  const [firstElement] = elements;
  return firstElement && elements.length === 1 ? firstElement : createElement('g', {}, elements);
}

/** The fraction of a line's width that lies left of its `x`, by `text-anchor`. */
export const ANCHOR_RATIOS: Record<string, number> = { start: 0, middle: 0.5, end: 1 };
