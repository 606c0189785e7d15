import { fillPath, holdValue, strokePath } from './layers';
import { encodeLayer, encodeTransform } from './lottieShapes';

describe('encodeLayer', () => {
  it('lists children from front to back', () => {
    const children = [
      { name: 'back', children: [] },
      { name: 'front', children: [] },
    ];

    const group = encodeLayer({ name: 'parent', children });

    expect(group.it).toMatchObject([{ nm: 'front' }, { nm: 'back' }, { ty: 'tr' }]);
  });

  it('encodes a fill with unit colour channels and percentage opacity', () => {
    const group = encodeLayer({
      name: 'parent',
      children: [fillPath('M0 0H5V5Z', '#FF3300', 0.5)],
    });

    expect(group.it[0].it[1]).toMatchObject({ ty: 'fl', c: { k: [1, 0.2, 0, 1] }, o: { k: 50 } });
  });

  it('encodes a stroke with its width', () => {
    const group = encodeLayer({ name: 'parent', children: [strokePath('M0 0H5', '#000000', 3)] });

    expect(group.it[0].it[1]).toMatchObject({ ty: 'st', w: { k: 3 } });
  });
});

describe('encodeTransform', () => {
  it('adds the offset to the anchor to give the position', () => {
    const transform = encodeTransform({ anchor: [100, 50], offset: holdValue([2, -3]) });

    expect(transform.p).toEqual({ a: 0, k: [102, 47] });
  });

  it('encodes a track of several values as keyframes', () => {
    const transform = encodeTransform({
      rotation: [
        [0, 5],
        [30, 45],
      ],
    });

    expect(transform.r).toMatchObject({
      a: 1,
      k: [
        { t: 0, s: [5] },
        { t: 30, s: [45] },
      ],
    });
  });
});
