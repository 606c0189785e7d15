import { calculateFeedLayout } from './feedLayout';

describe('calculateFeedLayout', () => {
  it('puts the picture beside the text on a landscape page', () => {
    expect(calculateFeedLayout(960, 700, false).hasTwoColumns).toBe(true);
  });

  it('gives large text the whole width of a landscape page', () => {
    expect(calculateFeedLayout(960, 700, true).hasTwoColumns).toBe(false);
  });
});
