import type { InvalidReason } from './grade';
import { parseDecimal } from './parseDecimal';
import { normalizeText, NUMBER_WORDS_SOURCE, parseNumberWords, SCALE_FACTORS } from '../text';

/** The locale in which answers and hints are authored. */
export const CONTENT_LOCALE = 'en-GB';

type ParsedNumber = { value: number } | { reason: InvalidReason };

interface Notation {
  pattern: RegExp;
  /** Returns undefined when the separators have no single reading. */
  evaluateMatch(groups: (string | undefined)[], locale: string): number | undefined;
}

const DECIMAL = "([.,]?\\d+(?:[.,' ]\\d+)*)";
const EXPONENT = ' ?\\(?([+-]?\\d+)\\)?';
const POWER_OF_TEN = '10 ?(?:\\^|\\*\\*)';

/** The first notation that matches the start of the text applies. */
const NOTATIONS: Notation[] = [
  {
    pattern: new RegExp(`^${POWER_OF_TEN}${EXPONENT}`),
    evaluateMatch: ([exponent]) => Number(`1e${exponent}`),
  },
  {
    pattern: new RegExp(`^${DECIMAL} ?(?:e|[x*] ?${POWER_OF_TEN})${EXPONENT}`),
    evaluateMatch: ([mantissaText = '', exponent], locale) => {
      const mantissa = parseDecimal(mantissaText, locale);
      return mantissa === undefined ? undefined : mantissa * Number(`1e${exponent}`);
    },
  },
  {
    pattern: new RegExp(`^(?:(\\d+) (?=\\d{1,2} ?/))?${DECIMAL} ?/ ?${DECIMAL}`),
    evaluateMatch: ([integerText = '0', numeratorText = '', denominatorText = ''], locale) => {
      const numerator = parseDecimal(numeratorText, locale);
      const denominator = parseDecimal(denominatorText, locale);
      if (numerator === undefined || denominator === undefined) return undefined;
      return Number(integerText) + numerator / denominator;
    },
  },
  {
    pattern: new RegExp(`^${DECIMAL}`),
    evaluateMatch: ([text = ''], locale) => parseDecimal(text, locale),
  },
  {
    pattern: new RegExp(`^(${NUMBER_WORDS_SOURCE})`),
    evaluateMatch: ([text = '']) => parseNumberWords(text),
  },
];

/** An approximation mark, then a sign and a currency symbol in either order. */
const PREFIX_PATTERN = /^(?:[~≈=]|about)? ?[$£€¥₹]? ?(?:(-|minus|negative)|\+)? ?[$£€¥₹]? ?/;
const INCOMPLETE_EXPONENT_PATTERN = /^(e|\^|[x*]( ?10 ?\^?)?) ?[+-]?$/;

/** Makes `m/s2` equal `m/s²`, `C` equal `°C`, and `year` equal `years`. */
function simplifyUnit(unit: string): string {
  return unit
    .replace(/per ?cent/, '%')
    .replace(/degrees?|[ ^°*.]/g, '')
    .replace(/([a-z]{3})s$/, '$1');
}

/** The leading words of a unit count as the unit: "66 million" for "million years" is 66. */
function isUnit(suffix: string, unit: string): boolean {
  const unitWords = normalizeText(unit).split(' ');
  const unitPrefixes = unitWords.map((_, index) => unitWords.slice(0, index + 1).join(' '));
  return ['', ...unitPrefixes].map(simplifyUnit).includes(simplifyUnit(suffix));
}

function parseSuffix(suffix: string, unit: string): { factor: number } | { reason: InvalidReason } {
  if (isUnit(suffix, unit)) return { factor: 1 };

  const [firstWord = '', ...otherWords] = suffix.split(' ');
  const factor = SCALE_FACTORS.get(firstWord);
  if (factor && isUnit(otherWords.join(' '), unit)) return { factor };

  if (INCOMPLETE_EXPONENT_PATTERN.test(suffix)) return { reason: 'incompleteExponent' };
  return { reason: /^[\p{L}%°]/u.test(suffix) ? 'unexpectedUnit' : 'notANumber' };
}

/** Parses a number as a learner types or pastes it, optionally followed by `unit`. */
export function parseNumber(input: string, locale: string, unit = ''): ParsedNumber {
  const text = normalizeText(input);
  if (text === '') return { reason: 'empty' };

  const sign = PREFIX_PATTERN.exec(text)?.[1] ? -1 : 1;
  const unsignedText = text.replace(PREFIX_PATTERN, '').replace(/[.,]$/, '');

  for (const { pattern, evaluateMatch } of NOTATIONS) {
    const match = pattern.exec(unsignedText);
    if (!match) continue;

    const suffix = parseSuffix(unsignedText.slice(match[0].length).trim(), unit);
    if ('reason' in suffix) return suffix;
    const magnitude = evaluateMatch(match.slice(1), locale);
    if (magnitude === undefined) return { reason: 'ambiguousSeparator' };
    const value = sign * magnitude * suffix.factor;
    return Number.isFinite(value) ? { value } : { reason: 'notFinite' };
  }
  return { reason: 'notANumber' };
}
