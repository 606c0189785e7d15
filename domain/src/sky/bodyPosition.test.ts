import {
  apparent,
  base,
  coord,
  elliptic,
  julian,
  moonposition,
  nutation,
  planetposition,
  sidereal,
  solar,
} from 'astronomia';
import series from 'astronomia/data';
import { describe, expect, it } from 'vitest';

import { calculateBodyPosition, calculateLocalRotation } from './bodyPosition';
import { calculateHeliocentricPosition } from './planetOrbits';
import { bodyNameSchema, planetNameSchema } from './skyPacks';
import { convertToLocalVector } from './vectors';
import { RADIANS_PER_DEGREE } from '../math';

const MAX_ERROR_DEGREES = 0.05;
const EARTH_RADIUS_KM = 6371;
const LONDON = { latitude: 51.51, longitude: -0.13 };
const OBSERVERS = [
  LONDON,
  { latitude: -33.87, longitude: 151.21 },
  { latitude: 0, longitude: -78.5 },
  { latitude: 78.2, longitude: 15.6 },
];
const DATES = [
  '1990-06-15T03:00Z',
  '2024-04-08T18:17Z',
  '2027-03-10T19:00Z',
  '2040-12-01T12:00Z',
].map((text) => new Date(text));

function loadPlanet(name) {
  return new planetposition.Planet(series[`vsop87B${name.toLowerCase()}`]);
}

function convertSpherical(longitude, latitude) {
  return [
    Math.cos(latitude) * Math.cos(longitude),
    Math.cos(latitude) * Math.sin(longitude),
    Math.sin(latitude),
  ];
}

function measureAngleDegrees(first, second) {
  const difference = first.map(
    (value, index) => value / Math.hypot(...first) - second[index] / Math.hypot(...second),
  );
  return (2 * Math.asin(Math.hypot(...difference) / 2)) / RADIANS_PER_DEGREE;
}

/** Geocentric coordinates from astronomia, which implements Meeus's algorithms and full VSOP87. */
function getReferenceCoordinates(body, date) {
  const jde = julian.DateToJDE(date);
  if (body === 'Sun') {
    return solar.apparentEquatorialVSOP87(loadPlanet('Earth'), jde);
  }
  if (body !== 'Moon') {
    return elliptic.position(loadPlanet(body), loadPlanet('Earth'), jde);
  }
  const { lon, lat, range } = moonposition.position(jde);
  const { ra, dec } = new coord.Ecliptic(lon, lat).toEquatorial(nutation.meanObliquity(jde));
  return { ra, dec, parallax: EARTH_RADIUS_KM / range };
}

function convertToReferenceVector({ ra, dec, parallax = 0 }, observer, date) {
  const siderealAngle = (2 * Math.PI * sidereal.apparent(julian.DateToJD(date))) / 86_400;
  const hourAngle = siderealAngle + observer.longitude * RADIANS_PER_DEGREE - ra;
  const [meridian, west, pole] = convertSpherical(hourAngle, dec);
  const [sine, cosine] = base.sincos(observer.latitude * RADIANS_PER_DEGREE);
  return [-west, pole * cosine - meridian * sine, pole * sine + meridian * cosine - parallax];
}

describe('calculateBodyPosition', () => {
  it.each(bodyNameSchema.options)(
    'positions %s within 0.05° of an independent ephemeris',
    (body) => {
      const errors = DATES.flatMap((date) =>
        OBSERVERS.map((observer) =>
          measureAngleDegrees(
            convertToLocalVector(calculateBodyPosition(body, observer, date)),
            convertToReferenceVector(getReferenceCoordinates(body, date), observer, date),
          ),
        ),
      );

      expect(Math.max(...errors)).toBeLessThan(MAX_ERROR_DEGREES);
    },
  );

  it.each([
    ['a latitude beyond the pole', { latitude: 91, longitude: 0 }, DATES[0]],
    ['a longitude of NaN', { latitude: 0, longitude: NaN }, DATES[0]],
    ['an invalid date', LONDON, new Date(NaN)],
  ])('rejects %s', (_, observer, date) => {
    expect(() => calculateBodyPosition('Sun', observer, date)).toThrow(RangeError);
  });
});

describe('calculateLocalRotation', () => {
  it.each(DATES)('positions Sirius within 0.05° of its apparent position on %s', (date) => {
    const sirius = new coord.Equatorial(
      101.2872 * RADIANS_PER_DEGREE,
      -16.7161 * RADIANS_PER_DEGREE,
    );
    const epoch = base.JDEToJulianYear(julian.DateToJDE(date));
    const expected = convertToReferenceVector(
      apparent.position(sirius, 2000, epoch, 0, 0),
      LONDON,
      date,
    );
    const [x, y, z] = convertSpherical(sirius.ra, sirius.dec);

    const matrix = calculateLocalRotation(LONDON, date);

    const actual = [0, 1, 2].map(
      (row) => matrix[row] * x + matrix[row + 3] * y + matrix[row + 6] * z,
    );
    expect(measureAngleDegrees(actual, expected)).toBeLessThan(MAX_ERROR_DEGREES);
  });
});

describe('calculateHeliocentricPosition', () => {
  it.each(planetNameSchema.options)('positions %s within 0.05° from 1700 to 2300', (planet) => {
    const errors = [1700, 2027, 2300].map((year) => {
      const date = new Date(Date.UTC(year, 5, 1));
      const { lon, lat } = loadPlanet(planet).position2000(julian.DateToJDE(date));
      return measureAngleDegrees(
        calculateHeliocentricPosition(planet, date),
        convertSpherical(lon, lat),
      );
    });

    expect(Math.max(...errors)).toBeLessThan(MAX_ERROR_DEGREES);
  });
});
