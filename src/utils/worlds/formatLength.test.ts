import { formatLength } from './formatLength';

describe('formatLength', () => {
  it.each([
    [0.58, '0.58 m'],
    [12_742_000, '13,000 km'],
    [1.392e9, '1.4 million km'],
    [8.8e26, '93 billion light-years'],
  ])('formats %d meters as "%s"', (meters, expected) => {
    expect(formatLength(meters)).toBe(expected);
  });
});
