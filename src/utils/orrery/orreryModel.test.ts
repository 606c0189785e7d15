import { createOrreryModel, isPlanetBelowSun } from './orreryModel';

const PLANETS = [
  { name: 'Earth', semiMajorAxis: 1 },
  { name: 'Mars', semiMajorAxis: 1.524 },
];
const MODEL = createOrreryModel(PLANETS, 152.4);
const MARS_OPPOSITION = '2003-08-28T18:00Z';

function locatePlanets(dateText, isTrueScale) {
  return MODEL.locatePlanets({
    timeMs: Date.parse(dateText),
    view: { latitude: 90, longitude: 0, zoom: 1, isTrueScale },
  });
}

function getScreenAngle({ x, y }) {
  return Math.atan2(-y, x);
}

describe('isPlanetBelowSun', () => {
  it.each([
    [0, true],
    [180, false],
  ])('for Mars at opposition from longitude %i is %s', (longitude, expected) => {
    const view = { latitude: 90, longitude, zoom: 1, isTrueScale: false };
    const state = { timeMs: Date.parse(MARS_OPPOSITION), view };

    expect(isPlanetBelowSun(PLANETS, PLANETS[1], state)).toBe(expected);
  });
});

describe('locatePlanets', () => {
  it.each([true, false])(
    'aligns Earth and Mars at opposition when isTrueScale is %s',
    (isTrueScale) => {
      const [earth, mars] = locatePlanets(MARS_OPPOSITION, isTrueScale);

      expect(getScreenAngle(mars)).toBeCloseTo(getScreenAngle(earth), 3);
    },
  );

  it('shows the 0.373 au of the 2003 approach at true scale', () => {
    const [earth, mars] = locatePlanets(MARS_OPPOSITION, true);

    expect(Math.hypot(mars.x - earth.x, mars.y - earth.y)).toBeCloseTo(37.3, 0);
  });

  it('moves planets anticlockwise as seen from the north', () => {
    const [before] = locatePlanets('2027-01-01', true);
    const [after] = locatePlanets('2027-01-11', true);

    expect(getScreenAngle(after) - getScreenAngle(before)).toBeCloseTo(0.18);
  });
});
