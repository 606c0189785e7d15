import { createCamera, unprojectPoint } from './skyCamera';
import {
  convertToEquatorial,
  createSnapshot,
  describeObject,
  findTappedObject,
  locateObject,
} from './skySnapshot';
import { readBuiltPack } from '../../../dev/testing/builtContent';

const SKY = readBuiltPack('scene-sky');
const LONDON = { latitude: 51.51, longitude: -0.13 };
const FULL_MOON_DATE = new Date('2024-01-25T17:54Z');
const SNAPSHOT = createSnapshot(SKY.bodies, LONDON, FULL_MOON_DATE);

function findObject(name) {
  return [...SNAPSHOT.bodies, ...SKY.stars].find((object) => object.name === name);
}

describe('the built sky', () => {
  it('has at least 5,000 stars', () => {
    expect(SKY.stars.length).toBeGreaterThanOrEqual(5000);
  });

  it('has all 88 constellations', () => {
    expect(SKY.constellations).toHaveLength(88);
  });

  it('has Polaris at an altitude within 1° of the latitude', () => {
    const { altitude } = locateObject(findObject('Polaris'), SNAPSHOT);

    expect(Math.abs(altitude - LONDON.latitude)).toBeLessThan(1);
  });
});

describe('describeObject', () => {
  it.each([
    ['Moon', '100% lit'],
    ['Sun', 'below the horizon'],
    ['Sirius', 'magnitude −1.4'],
    ['Polaris', '52° up, N'],
  ])('describes %s with "%s"', (name, expected) => {
    expect(describeObject(findObject(name), SNAPSHOT)).toContain(expected);
  });
});

describe('findTappedObject', () => {
  it('prefers a bright star near the tap to the faint stars around it', () => {
    const camera = { ...createCamera(0, 440), ...locateObject(findObject('Betelgeuse'), SNAPSHOT) };
    const localDirection = unprojectPoint(camera, { width: 400, height: 800 }, { x: 210, y: 412 });

    const object = findTappedObject(
      SKY.stars,
      convertToEquatorial(localDirection, SNAPSHOT.equatorialToLocal),
      440,
    );

    expect(object.name).toBe('Betelgeuse');
  });

  it('finds nothing far from every object', () => {
    expect(findTappedObject([findObject('Sirius')], [0, 0, 1], 440)).toBeUndefined();
  });
});
