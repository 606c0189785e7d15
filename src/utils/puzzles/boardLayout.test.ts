import { getBoardMargin, getClueFont, getClueSize, getMinBoardWidth } from './boardLayout';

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
      const minBoardWidth = getMinBoardWidth({ kind: 'queens', size }, 1);

      expect(getBoardMargin(minBoardWidth, availableWidth)).toBe(expectedMargin);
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

describe('getClueFont', () => {
  it('is proportional to a clue area that has room', () => {
    expect(getClueFont(100, 2)).toEqual({ fontSize: 30, isCrowded: false });
  });

  it('follows the text size in the narrow clue area of a 360-point phone', () => {
    const clueSize = getClueSize(NONOGRAM, 360, 2);

    expect(getClueFont(clueSize, 2)).toEqual({ fontSize: 24, isCrowded: true });
  });
});
