import { describe, expect, it } from 'vitest';

import { attachUnit, formatFixed, formatNumber } from './formatNumber';

describe('formatNumber', () => {
  it.each([
    [0.1 + 0.2, '0.3'],
    [Math.PI, '3.14'],
    [-12.34, '−12.3'],
    [1969, '1969'],
    [384400.4, '384,400'],
    [6.022e23, '6.02 × 10²³'],
    [-1.6e-19, '−1.6 × 10⁻¹⁹'],
  ])('formats %d as %s', (value, expected) => {
    expect(formatNumber(value)).toBe(expected);
  });
});

describe('formatFixed', () => {
  it('omits the sign of a value that rounds to zero', () => {
    expect(formatFixed(-0.001, 1)).toBe('0.0');
  });
});

describe('attachUnit', () => {
  it.each([
    ['m', '−5 m'],
    ['°', '−5°'],
    ['°C', '−5 °C'],
    ['£', '−£5'],
    ['', '−5'],
  ])('positions the unit "%s"', (unit, expected) => {
    expect(attachUnit('−5', unit)).toBe(expected);
  });
});
