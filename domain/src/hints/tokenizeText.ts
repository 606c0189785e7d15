import { stemmer } from 'stemmer';

import { CONTENT_LOCALE, parseNumber } from '../grading';
import {
  normalizeTypography,
  NUMBER_WORDS_SOURCE,
  removeDiacritics,
  SCALE_FACTORS,
  stripInlineMarkup,
} from '../text';

export interface Token {
  kind: 'word' | 'number' | 'operator' | 'punctuation';
  /** As written, after typographic normalisation. */
  source: string;
  /** In lower case, without diacritics. */
  text: string;
  /** Equal for the inflections of a word, and for the notations of a number. */
  stem: string;
  /** The magnitude of a number. Its sign is a separate token. */
  value?: number;
  /** True when no space separates it from the previous token. */
  isAttached: boolean;
  sentenceIndex: number;
}

/** Applied to replies and answers alike, so that "m times a" equals "m × a". */
const SPOKEN_OPERATORS: [RegExp, string][] = [
  [/\b(?:equals|is equal to)\b/gi, '='],
  [/\bplus\b/gi, '+'],
  [/\bminus\b/gi, '-'],
  [/\b(?:times|multiplied by)\b/gi, '*'],
  [/\bdivided by\b|÷/gi, ' / '],
  [/(?<=\b(?:\d+|[a-z])) over (?=(?:\d+|[a-z])\b)/gi, '/'],
  [/ squared\b/gi, '^2'],
  [/ cubed\b/gi, '^3'],
  [/ to the power(?: of)? /gi, '^'],
  [/\b(?:the )?square root of\b|\bsqrt\b/gi, '√'],
  [/\bpi\b/gi, 'π'],
  [/\bper ?cent\b/gi, '%'],
  [/\bdegrees\b/gi, '°'],
  [/(?<=\b[A-G])#|♯/g, ' sharp '],
  [/♭/g, ' flat '],
];

/** "42,000" or "300 000". */
const GROUPED_INTEGER = '\\d{1,3}(?:[, ]\\d{3})+(?!\\d)';
/** "2,5", but not the coordinates "(2,5)" or the list "2,5,7". */
const COMMA_DECIMAL = '\\d+,\\d{1,2}(?![\\d)]|,\\d)';
/** The empty integer part of ".5". */
const OMITTED_ZERO = '(?<!\\S)(?=\\.\\d)';
const DIGITS = `(?:${GROUPED_INTEGER}|${COMMA_DECIMAL}|\\d+|${OMITTED_ZERO})(?:\\.\\d+)?`;
const EXPONENT = '(?:[+-]?\\d+|\\([+-]?\\d+\\))';
/** What follows the 3 in "3e8" or "3 x 10^8". */
const EXPONENT_SUFFIX = `(?:e| ?[x*] ?10\\^)${EXPONENT}`;
/** What follows the 3 in "3/4" or "3 1/2". */
const FRACTION_SUFFIX = '(?: \\d+)?/\\d+';
const SCALE_SUFFIX = ` (?:${[...SCALE_FACTORS.keys()].join('|')})`;
const NUMERAL = `(?:10\\^${EXPONENT}|${DIGITS}(?:${EXPONENT_SUFFIX}|${FRACTION_SUFFIX})?)(?:${SCALE_SUFFIX})?`;
/** Chinese and Japanese have no spaces, so each character is a token. */
const WORD = "[\\u3040-\\u30ff\\u3400-\\u9fff]|[\\p{L}\\p{M}]+(?:'(?:s|t|d|m|ll|re|ve)\\b)?";
const TOKEN_PATTERN = new RegExp(`(${NUMERAL}|${NUMBER_WORDS_SOURCE})|(${WORD})|\\S`, 'giu');

/** Includes `*`, because multiplication may be implied. */
const PUNCTUATION_PATTERN = /[.,;:!?¿¡'"`()*_]/;
const LIST_MARKER_PATTERN = /^ *(?:\d+[.)]|[-*•]) +/gm;

function prepareText(text: string): string {
  const isList = (text.match(LIST_MARKER_PATTERN) ?? []).length > 1;
  const prose = stripInlineMarkup(isList ? text.replace(LIST_MARKER_PATTERN, '') : text)
    .trim()
    .replace(/:\s+/g, ': ')
    .replace(/[—\n]/g, ', ');
  return SPOKEN_OPERATORS.reduce(
    (result, [pattern, operator]) => result.replace(pattern, operator),
    normalizeTypography(prose).replace(/(\p{L})-(?=\p{L}{2})/gu, '$1 '),
  );
}

function classifyToken(
  text: string,
  match: RegExpExecArray,
): Pick<Token, 'kind' | 'stem' | 'value'> {
  const [, numberText, wordText] = match;
  if (wordText) return { kind: 'word', stem: stemmer(text.replace(/'s$/, '')) };
  const parsed = numberText ? parseNumber(numberText, CONTENT_LOCALE) : undefined;
  if (parsed && 'value' in parsed) {
    return { kind: 'number', stem: `<${parsed.value.toPrecision(12)}>`, value: parsed.value };
  }
  return { kind: PUNCTUATION_PATTERN.test(text) ? 'punctuation' : 'operator', stem: text };
}

export function tokenizeText(rawText: string): Token[] {
  const preparedText = prepareText(rawText);
  const tokens: Token[] = [];
  let sentenceIndex = 0;
  for (const match of preparedText.matchAll(TOKEN_PATTERN)) {
    const [source] = match;
    const text = removeDiacritics(source.toLowerCase());
    const isAttached = match.index > 0 && preparedText[match.index - 1] !== ' ';
    if (!isAttached && /^[.!?]$/.test(tokens.at(-1)?.text ?? '')) sentenceIndex += 1;
    tokens.push({ source, text, isAttached, sentenceIndex, ...classifyToken(text, match) });
  }
  return tokens;
}

/** The tokens' texts with one space between them, for matching against phrasing patterns. */
export function joinTokens(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join(' ');
}
