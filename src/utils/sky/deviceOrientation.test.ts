import { calculateDeviceRotation, smoothRotation } from './deviceOrientation';
import { createCamera, dragCamera, getViewPosition } from './skyCamera';
import { rotateVector } from '../worlds/rotation';

/** Angles are in degrees. The default is an upright Android phone that faces magnetic north. */
function getRotation({ yaw = 0, pitch = 90, roll = 0, declination = 0, ...sample } = {}) {
  const [alpha, beta, gamma] = [yaw, pitch, roll].map((degrees) => (degrees * Math.PI) / 180);
  return calculateDeviceRotation(
    { alpha, beta, gamma, northAxis: 'y', screenRotationDegrees: 0, ...sample },
    declination,
  );
}

function buildCamera(deviceRotation) {
  return { ...createCamera(0, 180 / Math.PI), deviceRotation };
}

function matchVector(components) {
  return components.map((component) => expect.closeTo(component, 4));
}

describe('calculateDeviceRotation', () => {
  it.each([
    ['Android', 'north', { yaw: 0 }, [0, 1, 0]],
    ['Android', 'east', { yaw: -90 }, [1, 0, 0]],
    [
      'Android',
      'north and 45° up',
      { yaw: 180, pitch: 45, roll: 180 },
      [0, Math.SQRT1_2, Math.SQRT1_2],
    ],
    ['Android', 'down', { pitch: 0 }, [0, 0, -1]],
    ['iOS', 'north', { yaw: -90 }, [0, 1, 0]],
    ['iOS', 'west', { yaw: 0 }, [-1, 0, 0]],
    ['iOS', 'north and 45° up', { yaw: 90, pitch: 45, roll: 180 }, [0, Math.SQRT1_2, Math.SQRT1_2]],
    ['iOS', 'up', { pitch: 0, roll: 180 }, [0, 0, 1]],
  ])('converts the %s sample that faces %s', (platform, _, angles, expected) => {
    const rotation = getRotation({ ...angles, northAxis: platform === 'iOS' ? 'x' : 'y' });

    expect(rotateVector([0, 0, -1], rotation)).toEqual(matchVector(expected));
  });

  it.each([90, -90])(
    'keeps the zenith at the top of a screen that is rotated by %i°',
    (degrees) => {
      const rotation = getRotation({
        yaw: degrees,
        pitch: 0,
        roll: -degrees,
        screenRotationDegrees: degrees,
      });

      expect(rotateVector([0, 1, 0], rotation)).toEqual(matchVector([0, 0, 1]));
    },
  );

  it('gives azimuth 5° for a magnetic heading of 350° and a declination of +15°', () => {
    const camera = buildCamera(getRotation({ yaw: -350, declination: 15 }));

    expect(getViewPosition(camera).azimuth).toBeCloseTo(5);
  });

  it.each([{ alpha: NaN }, { beta: Infinity }, { gamma: undefined }])(
    'drops a sample with %o',
    (sample) => {
      expect(getRotation(sample)).toBeUndefined();
    },
  );
});

describe('smoothRotation', () => {
  it('takes the short way across north', () => {
    const rotation = smoothRotation(getRotation({ yaw: -359 }), getRotation({ yaw: -9 }), 0.1);

    expect(getViewPosition(buildCamera(rotation)).azimuth).toBeCloseTo(5.3, 1);
  });
});

describe('dragCamera with the sensor on', () => {
  it('corrects the compass and leaves the altitude to the sensor', () => {
    const camera = dragCamera(buildCamera(getRotation()), { x: -12, y: 30 });

    expect(getViewPosition(camera)).toEqual({
      azimuth: expect.closeTo(12),
      altitude: expect.closeTo(0),
    });
  });
});
