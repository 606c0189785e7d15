import { createArtPaths } from './createArtPaths';

function getPathData(style, x) {
  const family = { style, hues: [0, 90], points: { count: '4', step: '1', x, y: '0' } };
  return createArtPaths(family, { offset: 1 }).map(({ pathData }) => pathData.replaceAll('.0', ''));
}

describe('createArtPaths', () => {
  it.each([
    ['curve', ['M115 0L230 0L345 0', 'M345 0L460 0']],
    ['chords', ['M115 0L230 0', 'M345 0L460 0']],
    ['dots', ['M115 0h.1M230 0h.1', 'M345 0h.1M460 0h.1']],
  ])('scales the points to the view box in the style %s', (style, expected) => {
    expect(getPathData(style, 't + offset')).toEqual(expected);
  });

  it('passes the previous point to an iterated map', () => {
    expect(getPathData('dots', 'x + offset')).toEqual(getPathData('dots', 't + 1'));
  });

  it('omits points that are not finite', () => {
    expect(getPathData('dots', '1 / t')).toEqual(['M460 0h.1M230 0h.1', 'M153.3 0h.1']);
  });
});
