import { describe, expect, it } from 'vitest';

import { parseNumberWords } from './numberWords';

describe('parseNumberWords', () => {
  it.each([
    ['zero', 0],
    ['sixteen', 16],
    ['sixty-four', 64],
    ['two dozen', 24],
    ['a hundred and five', 105],
    ['nineteen hundred', 1900],
    ['one million two hundred thousand and six', 1_200_006],
    ['nine point eight one', 9.81],
    ['two point five million', 2_500_000],
    ['three quarters', 0.75],
    ['one and a half', 1.5],
    ['half a million', 500_000],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseNumberWords(text)).toBe(expected);
  });

  it.each(['', 'a', 'often', 'one two'])('returns undefined for "%s"', (text) => {
    expect(parseNumberWords(text)).toBeUndefined();
  });
});
