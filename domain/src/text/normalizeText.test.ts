import { describe, expect, it } from 'vitest';

import { normalizeText, removeDiacritics } from './normalizeText';

describe('normalizeText', () => {
  it.each([
    [' Ohm’s\u00a0 LAW\r\n', "ohm's law"],
    ['10⁻³', '10^-3'],
    ['1½', '1 1/2'],
    ['H₂O', 'h2o'],
    ['o\u200bwl', 'owl'],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('removeDiacritics', () => {
  it.each([
    ['año', 'ano'],
    ['straße', 'strasse'],
    ['łódź', 'lodz'],
    ['≠', '≠'],
  ])('converts %s to %s', (text, expected) => {
    expect(removeDiacritics(text)).toBe(expected);
  });
});
