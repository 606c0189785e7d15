import { describe, expect, it } from 'vitest';

import { convertQuotes, splitSentences } from './prose';

describe('convertQuotes', () => {
  it.each([
    [`Ohm's "law"`, 'Ohm’s “law”'],
    [`the bees' hive`, 'the bees’ hive'],
    [`"été" and '¿qué?'`, '“été” and ‘¿qué?’'],
    [`the "-ing" of "*run*"`, 'the “-ing” of “*run*”'],
    ['`print("a")` says "a"', '`print("a")` says “a”'],
    [`"1984" and "42"`, '“1984” and “42”'],
    [`'a' isn't 'b'`, '‘a’ isn’t ‘b’'],
    [`"'Stop' is a verb"`, '“‘Stop’ is a verb”'],
    [`She said "'¡no!'" twice`, 'She said “‘¡no!’” twice'],
  ])('converts %s', (text, expected) => {
    expect(convertQuotes(text)).toBe(expected);
  });
});

describe('splitSentences', () => {
  it('does not split after an initial', () => {
    expect(splitSentences('J. S. Bach wrote it. Listen.')).toEqual([
      'J. S. Bach wrote it.',
      'Listen.',
    ]);
  });
});
