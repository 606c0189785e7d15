import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS } from '../testing';
import { parseNumber } from './parseNumber';

const LOCALES = 'en-US en-IN de-DE de-CH fr-FR es-ES sv-SE ar-EG fa-IR bn-BD he-IL my-MM'.split(
  ' ',
);

describe('parseNumber', () => {
  it.each([
    ['42,000', 'en-US', 42000],
    ['42,000', 'de-DE', 42],
    ['42.000', 'de-DE', 42000],
    ['2,5', 'en-US', 2.5],
    ['2.5', 'de-DE', 2.5],
    ['0.125', 'de-DE', 0.125],
    ['1.234,5', 'en-US', 1234.5],
    ['1,234,567', 'de-DE', 1234567],
  ])('reads the separators of %s in %s as %d', (input, locale, value) => {
    expect(parseNumber(input, locale)).toEqual({ value });
  });

  it.each([
    ['3E+8', 3e8],
    ['3 x 10^8', 3e8],
    ['3·10⁸', 3e8],
    ['3*10**8', 3e8],
    ['10⁻³', 0.001],
    ['5×10^(-1)', 0.5],
    ['300\u202f000\u00a0000', 3e8],
    ['0.000 001', 1e-6],
    ['300 million', 3e8],
    ['3/4', 0.75],
    ['-1 1/2', -1.5],
    ['1½', 1.5],
    ['.5', 0.5],
    ['5.', 5],
    [' ~ +5 ', 5],
    ['４２', 42],
    ['४२', 42],
    ['Twelve', 12],
  ])('reads the notation %s as %d', (input, value) => {
    expect(parseNumber(input, 'en-US')).toEqual({ value });
  });

  it.each([...'-−–—‐‑‒﹣－➖'])('reads %s as a minus sign', (sign) => {
    expect(parseNumber(`${sign}273`, 'en-US')).toEqual({ value: -273 });
  });

  it.each([
    ['66m', 'm'],
    ['66 m/s2', 'm/s²'],
    ['66 C', '°C'],
    ['66°', '°C'],
    ['66 percent', '%'],
    ['66eV', 'eV'],
    ['66 year', 'years'],
    ['66 million', 'million years'],
    ['£66', 'pounds'],
  ])('reads %s as 66 for the unit %s', (input, unit) => {
    expect(parseNumber(input, 'en-US', unit)).toEqual({ value: 66 });
  });

  it.each([
    ['-', 'notANumber'],
    ['5-6', 'notANumber'],
    ['Infinity', 'notANumber'],
    ['3×10^', 'incompleteExponent'],
    ['1,2,3', 'ambiguousSeparator'],
    ['1 2', 'ambiguousSeparator'],
    ['5 km', 'unexpectedUnit'],
    ['5 ms', 'unexpectedUnit'],
    ['1/0', 'notFinite'],
    ['1e999', 'notFinite'],
  ])('rejects %s as %s', (input, reason) => {
    expect(parseNumber(input, 'en-US', 'm')).toEqual({ reason });
  });

  it('rejects two readings when the locale does not use the separator', () => {
    expect(parseNumber('1.500', 'fr-FR')).toEqual({ reason: 'ambiguousSeparator' });
  });

  it.each(LOCALES)('reads any number as %s formats it', (locale) => {
    const numberFormat = new Intl.NumberFormat(locale);

    fc.assert(
      fc.property(fc.integer(), fc.constantFrom(1, 10, 1000), (integer, divisor) => {
        const value = integer / divisor;
        expect(parseNumber(numberFormat.format(value), locale)).toEqual({ value });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a finite value or a reason for any text', () => {
    const inputs = fc.string({ unit: fc.constantFrom(..."0123456789.,' -+e^x/²½m") });

    fc.assert(
      fc.property(inputs, (input) => {
        const parsed = parseNumber(input, 'en-US');
        return 'reason' in parsed || Number.isFinite(parsed.value);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
