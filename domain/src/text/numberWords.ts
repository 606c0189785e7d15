const DIGIT_WORDS = 'zero one two three four five six seven eight nine'.split(' ');
const TEEN_WORDS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const ADDENDS = new Map([
  ...[...DIGIT_WORDS, ...TEEN_WORDS].map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
]);
const DENOMINATORS = new Map(
  Object.entries({ half: 2, third: 3, quarter: 4, fifth: 5, sixth: 6, eighth: 8, tenth: 10 }),
);

export const SCALE_FACTORS = new Map(
  Object.entries({ thousand: 1e3, million: 1e6, billion: 1e9, trillion: 1e12 }),
);

const DIGIT = `(?:${DIGIT_WORDS.join('|')})\\b`;
const SCALE = `(?:${[...SCALE_FACTORS.keys()].join('|')})`;
const BELOW_HUNDRED = `(?:(?:${TENS_WORDS.join('|')})(?:[ -]${DIGIT})?|${TEEN_WORDS.join('|')}|${DIGIT})`;
const BELOW_THOUSAND = `(?:(?:(?:${BELOW_HUNDRED}|a)[ -])?hundred(?:(?: and)? ${BELOW_HUNDRED})?|${BELOW_HUNDRED})`;
const INTEGER = `(?:(?:(?:${BELOW_THOUSAND}|a) )?${SCALE}(?:(?: and)? ${BELOW_THOUSAND}(?: ${SCALE})?)*|(?:(?:${DIGIT}|a) )?dozen|${BELOW_THOUSAND})`;
const FRACTION = `(?:(?:${DIGIT}|an?)[ -](?:${[...DENOMINATORS.keys()].join('|')})s?|half)`;

/** The source of a regular expression that matches one English number written in words. */
export const NUMBER_WORDS_SOURCE = `\\b(?:${FRACTION}|${INTEGER}(?: point(?: ${DIGIT})+| and ${FRACTION})?)(?:(?: a)? ${SCALE})?\\b`;

const WHOLE_TEXT_PATTERN = new RegExp(`^${NUMBER_WORDS_SOURCE}$`);

function sumIntegerWords(words: string[]): number {
  let total = 0;
  let group = 0;
  for (const word of words) {
    const scaleFactor = SCALE_FACTORS.get(word);
    if (scaleFactor) {
      total += (group || 1) * scaleFactor;
      group = 0;
    } else if (word === 'hundred' || word === 'dozen') {
      group = (group || 1) * (word === 'hundred' ? 100 : 12);
    } else {
      group += ADDENDS.get(word) ?? 0;
    }
  }
  return total + group;
}

function evaluateWords(words: string[]): number {
  const scaleFactor = SCALE_FACTORS.get(words.at(-1) ?? '') ?? 1;

  const pointIndex = words.indexOf('point');
  if (pointIndex >= 0) {
    const digits = words.slice(pointIndex + 1).map((word) => ADDENDS.get(word) ?? '');
    return (
      Number(`${sumIntegerWords(words.slice(0, pointIndex))}.${digits.join('')}`) * scaleFactor
    );
  }

  const denominator = words.map((word) => DENOMINATORS.get(word.replace(/s$/, ''))).find(Boolean);
  if (denominator) {
    const fractionIndex = words.lastIndexOf('and') + 1;
    const numerator = ADDENDS.get(words[fractionIndex] ?? '') ?? 1;
    return (sumIntegerWords(words.slice(0, fractionIndex)) + numerator / denominator) * scaleFactor;
  }

  return sumIntegerWords(words);
}

/** Reads normalised text such as "twenty-one", "three quarters" or "two point five million". */
export function parseNumberWords(text: string): number | undefined {
  return WHOLE_TEXT_PATTERN.test(text) ? evaluateWords(text.split(/[ -]/)) : undefined;
}
