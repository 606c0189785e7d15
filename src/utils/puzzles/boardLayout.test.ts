import { getBoardMargin, getClueSize } from './boardLayout';

const NONOGRAM = { kind: 'nonogram', size: 7 };

describe('getBoardMargin', () => {
  it.each([
    { size: 4, availableWidth: 360, expectedMargin: 12 },
    { size: 8, availableWidth: 360, expectedMargin: 4 },
    { size: 8, availableWidth: 320, expectedMargin: 0 },
    { size: 8, availableWidth: 800, expectedMargin: 80 },
  ])(
    'is $expectedMargin around $size columns in $availableWidth points',
    ({ size, availableWidth, expectedMargin }) => {
      expect(getBoardMargin({ kind: 'queens', size }, availableWidth)).toBe(expectedMargin);
    },
  );
});

describe('getClueSize', () => {
  it('doubles on a tablet at twice the text size', () => {
    expect(getClueSize(NONOGRAM, 640, 2)).toBe(2 * getClueSize(NONOGRAM, 640, 1));
  });

  it('leaves 44-point cells on a phone at twice the text size', () => {
    expect((352 - getClueSize(NONOGRAM, 352, 2)) / NONOGRAM.size).toBe(44);
  });
});
