import { appendPowerOfTen, toggleSign } from './numberEntry';

describe('toggleSign', () => {
  it.each([
    ['', '−'],
    ['273', '−273'],
    ['+273', '−273'],
    ['−273', '273'],
    [' -273', '273'],
    ['–273', '273'],
    ['1.6×10^19', '1.6×10^−19'],
    ['−1.6×10^−19', '−1.6×10^19'],
    ['3e8', '3e−8'],
    ['5 metres', '−5 metres'],
  ])('changes "%s" to "%s"', (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });
});

describe('appendPowerOfTen', () => {
  it.each([
    ['3', '3×10^'],
    ['', '1×10^'],
    ['−', '−1×10^'],
    ['3×10^8', '3×10^8'],
    ['3e8', '3e8'],
  ])('changes "%s" to "%s"', (text, expected) => {
    expect(appendPowerOfTen(text)).toBe(expected);
  });
});
