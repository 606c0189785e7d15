import {
  findAdjacentObject,
  findObjectAt,
  getFramingExponent,
  listMountedObjects,
  listNearbyObjects,
  MAX_EXPONENT,
  MAX_NEIGHBOR_COUNT,
} from './journeyScale';
import { readBuiltPack } from '../../../dev/testing/builtContent';

const { objects } = readBuiltPack('scene-journey');
const STAGE = { width: 390, height: 700 };
const EARTH = objects.find(({ name }) => name === 'Earth');

describe('the built space journey', () => {
  it('has at least 50 objects', () => {
    expect(objects.length).toBeGreaterThanOrEqual(50);
  });

  it('has an object in every power of ten', () => {
    const exponents = objects.map(({ size }) => Math.floor(Math.log10(size)));

    expect(exponents).toEqual(expect.arrayContaining([...Array(MAX_EXPONENT).keys()]));
  });
});

describe('listMountedObjects', () => {
  it('limits the neighbours among many objects of one size', () => {
    const view = { framedIndex: 50, exponent: getFramingExponent(EARTH) };

    const mountedObjects = listMountedObjects(Array(100).fill(EARTH), view);

    expect(mountedObjects).toHaveLength(2 * MAX_NEIGHBOR_COUNT + 1);
  });

  it('omits no nearby object of the built journey', () => {
    const exponents = objects.map(getFramingExponent);

    const mountedObjects = exponents.map((exponent, framedIndex) =>
      listMountedObjects(objects, { framedIndex, exponent }),
    );

    expect(mountedObjects).toEqual(
      exponents.map((exponent) => listNearbyObjects(objects, exponent)),
    );
  });
});

describe('findObjectAt', () => {
  it('finds each object in the centre of the stage at its framing exponent', () => {
    const tappedObjects = objects.map((object) =>
      findObjectAt(objects, getFramingExponent(object), STAGE, { x: 195, y: 350 }),
    );

    // The two smallest objects share the exponent 0.
    expect(tappedObjects.slice(1)).toEqual(objects.slice(1));
  });

  it('finds the next smaller object below the centre', () => {
    expect(findObjectAt(objects, getFramingExponent(EARTH), STAGE, { x: 195, y: 535 }).name).toBe(
      'Mars',
    );
  });

  it('finds nothing beside the objects', () => {
    expect(
      findObjectAt(objects, getFramingExponent(EARTH), STAGE, { x: 20, y: 350 }),
    ).toBeUndefined();
  });
});

describe('findAdjacentObject', () => {
  it('steps from the current scale without a selection', () => {
    expect(findAdjacentObject(objects, { exponent: getFramingExponent(EARTH) }, 1).name).toBe(
      'Neptune',
    );
  });

  it('stops at the largest object', () => {
    expect(
      findAdjacentObject(objects, { selection: objects.at(-1), exponent: MAX_EXPONENT }, 1),
    ).toBe(objects.at(-1));
  });
});
