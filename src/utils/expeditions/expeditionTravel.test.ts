import { findAdjacentDiscovery, findZoneIndex, getProbeY } from './expeditionTravel';

function buildExpedition(direction) {
  const markers = (direction === 1 ? [0, 300, 600] : [600, 300, 0]).map((offset) => ({ offset }));
  return { direction, zones: markers, discoveries: markers };
}

describe('getProbeY', () => {
  it.each([
    [1, 240],
    [-1, 480],
  ])('leaves 70%% of the track ahead in direction %d', (direction, expected) => {
    expect(getProbeY({ height: 660, topInset: 60 }, direction)).toBe(expected);
  });

  it('leaves room for a label below an upward probe on a short stage', () => {
    expect(getProbeY({ height: 320, topInset: 60 }, -1)).toBe(190);
  });
});

describe('findZoneIndex', () => {
  it.each([
    [1, 250, 0],
    [1, 299.5, 1],
    [-1, 350, 0],
    [-1, 250, 1],
  ])('in direction %d at offset %d returns %d', (direction, offset, expected) => {
    expect(findZoneIndex(buildExpedition(direction), offset)).toBe(expected);
  });
});

describe('findAdjacentDiscovery', () => {
  it.each([
    [1, 1, 600],
    [1, -1, 0],
    [-1, 1, 0],
    [-1, -1, 600],
  ])('in direction %d with step %d returns offset %d', (direction, step, offset) => {
    expect(findAdjacentDiscovery(buildExpedition(direction), 300, step)).toEqual({ offset });
  });

  it('returns undefined after the last discovery', () => {
    expect(findAdjacentDiscovery(buildExpedition(1), 600, 1)).toBeUndefined();
  });
});
