import {
  calculateSunVector,
  convertToGlobeVector,
  findCoordinatesAt,
  getGlobeRadius,
} from './globeGeometry';

const STAGE = { width: 400, height: 600, topInset: 60 };
const CAMERA = { latitude: 0, longitude: 100, zoom: 1 };

describe('findCoordinatesAt', () => {
  it.each([
    ['right of', 0.5, 0, 0, 130],
    ['above', 0, -0.5, 30, 100],
  ])('finds the position half a radius %s the centre', (_, right, down, latitude, longitude) => {
    const radius = getGlobeRadius(CAMERA, STAGE);

    const position = findCoordinatesAt(CAMERA, STAGE, {
      x: 200 + right * radius,
      y: 300 + down * radius,
    });

    expect(position).toEqual({
      latitude: expect.closeTo(latitude),
      longitude: expect.closeTo(longitude),
    });
  });

  it('finds nothing beside the globe', () => {
    expect(findCoordinatesAt(CAMERA, STAGE, { x: 0, y: 0 })).toBeUndefined();
  });
});

describe('calculateSunVector', () => {
  it('is over the Tropic of Cancer near 90° west at 18:00 UTC on the June solstice', () => {
    const expected = convertToGlobeVector({ latitude: 23.44, longitude: -89.55 });

    expect(calculateSunVector(new Date('2027-06-21T18:00Z'))).toEqual(
      expected.map((component) => expect.closeTo(component)),
    );
  });
});
