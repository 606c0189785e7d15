import { getLabelFontSize } from './getLabelFontSize';

describe('getLabelFontSize', () => {
  it('keeps labels at 12 points on a small stage', () => {
    expect(0.72 * getLabelFontSize(0.72, 1)).toBeCloseTo(12);
  });

  it('doubles the labels of a tablet at twice the text size', () => {
    expect(getLabelFontSize(2, 2)).toBe(2 * getLabelFontSize(2, 1));
  });

  it('limits the labels of a phone to 22 view units', () => {
    expect(getLabelFontSize(1, 2)).toBe(22);
  });
});
