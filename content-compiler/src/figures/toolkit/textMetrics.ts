import { readFileSync } from 'node:fs';

import {
  breakLines,
  DEFAULT_FONT_SIZE,
  type FontName,
  type TextStyle,
} from '@tawny/domain/figures';
import { memoizeByText } from '@tawny/domain/memoization';
import { create as createFont, type Font } from 'fontkit';

import { FONT_FILES } from './fonts';

const FULL_WIDTH_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{Extended_Pictographic}\u3000-\u30FF\uFF00-\uFF60\u{10000}-\u{1FFFF}]/u;
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Cf}]/u;
const FALLBACK_WIDTH_EM = 0.65;

const fonts: Partial<Record<FontName, Font>> = {};

function openFont(fontName: FontName): Font {
  const font = createFont(readFileSync(FONT_FILES[fontName]));
  if ('fonts' in font) {
    throw new TypeError(`expected one font in ${FONT_FILES[fontName]}, received a collection`);
  }
  return font;
}

/** The device draws a character that the font lacks in a system font, so its width is estimated. */
function readWidthEm(character: string, fontName: FontName): number {
  const font = (fonts[fontName] ??= openFont(fontName));
  const codePoint = character.codePointAt(0) ?? 0;
  if (font.hasGlyphForCodePoint(codePoint)) {
    return font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm;
  }
  if (ZERO_WIDTH_PATTERN.test(character)) {
    return 0;
  }
  return FULL_WIDTH_PATTERN.test(character) ? 1 : FALLBACK_WIDTH_EM;
}

const WIDTH_READERS: Record<FontName, (character: string) => number> = {
  regular: memoizeByText((character) => readWidthEm(character, 'regular')),
  bold: memoizeByText((character) => readWidthEm(character, 'bold')),
  mono: memoizeByText((character) => readWidthEm(character, 'mono')),
};

/** Returns the width of one line in px, as the sum of its advance widths without kerning. */
export function measureText(text: string, style: TextStyle = {}): number {
  const { size = DEFAULT_FONT_SIZE, font = 'regular' } = style;
  let totalEm = 0;
  for (const character of text) {
    totalEm += WIDTH_READERS[font](character);
  }
  return totalEm * size;
}

/** Returns the width in px of the widest of `lines`. */
export function measureLines(lines: string[], style?: TextStyle): number {
  return Math.max(0, ...lines.map((line) => measureText(line, style)));
}

export function wrapText(text: string, maxWidth: number, style?: TextStyle): string[] {
  return breakLines(text, maxWidth, (line) => measureText(line, style));
}
