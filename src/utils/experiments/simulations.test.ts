import { tracePath } from './coulombScattering';
import { createDrawList } from './drawList';
import { SIMULATIONS } from './simulations';
import { readBuiltPack } from '../../../dev/testing/builtContent';

const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);
const DEGREES_PER_RADIAN = 180 / Math.PI;

function getResults(id, settings, seed = 1) {
  return SIMULATIONS[id].runTrial(settings, seed).results;
}

function sumResults(id, settings, name) {
  return SEEDS.reduce((sum, seed) => sum + getResults(id, settings, seed)[name], 0);
}

describe('Galileo’s ramp', () => {
  it('covers distances in the ratio 1 : 4 : 9 : 16 at equal time steps', () => {
    const distances = [0.4, 0.8, 1.2, 1.6].map(
      (time) => getResults('galileo-ramp', { time, slope: 20 }).distance,
    );

    expect(distances.map((distance) => distance / distances[0])).toEqual(
      [1, 4, 9, 16].map((ratio) => expect.closeTo(ratio, 6)),
    );
  });

  it('accelerates a rolling sphere at 3.5 m/s² on a 30° slope', () => {
    const { distance } = getResults('galileo-ramp', { time: 1, slope: 30 });

    expect(2 * distance).toBeCloseTo(3.5, 2);
  });
});

describe('Eratosthenes’ shadows', () => {
  it('measures 7.2° at Alexandria', () => {
    expect(getResults('eratosthenes-shadows', { baseline: 800 }).angle).toBeCloseTo(7.2, 1);
  });

  it.each([400, 2400, 4000])('gives a circumference of 40,000 km from %d km', (baseline) => {
    const { angle } = getResults('eratosthenes-shadows', { baseline });

    expect((360 / angle) * baseline).toBeCloseTo(40_000, -3);
  });
});

describe('Newton’s prism', () => {
  it('bends violet more than red', () => {
    const [violet, red] = [410, 690].map((wavelength) =>
      getResults('newton-prism', { wavelength, incidence: 65 }),
    );

    expect(violet.deviation).toBeGreaterThan(red.deviation + 5);
  });

  it('has the minimum deviation of glass with an index of 1.785', () => {
    const deviations = [61, 62, 63, 64, 65, 66].map(
      (incidence) => getResults('newton-prism', { wavelength: 587.6, incidence }).deviation,
    );

    const refractiveIndex = 2 * Math.sin((60 + Math.min(...deviations)) / 2 / DEGREES_PER_RADIAN);

    expect(refractiveIndex).toBeCloseTo(1.785, 3);
  });

  it('does not disperse a single colour again', () => {
    const { whiteSpread, bandSpread } = getResults('newton-prism', {
      wavelength: 530,
      incidence: 63,
    });

    expect(bandSpread).toBeLessThan(whiteSpread / 50);
  });
});

describe('the double slit', () => {
  it.each([
    [0.15, 680],
    [0.15, 420],
    [0.2, 490],
    [0.4, 420],
    [0.4, 680],
  ])('spaces fringes by λL/d within 3%% for a gap of %d mm at %d nm', (gap, wavelength) => {
    const expectedSpacing = wavelength / 1000 / gap;

    const { spacing } = getResults('double-slit', { gap, wavelength });

    expect(Math.abs(spacing / expectedSpacing - 1)).toBeLessThan(0.03);
  });
});

describe('Mendel’s peas', () => {
  it('gives only yellow seeds from two pure lines', () => {
    expect(getResults('mendel-peas', { cross: 0, seeds: 400 })).toEqual({ yellow: 400, green: 0 });
  });

  it.each([
    [3, 'two hybrids', 1],
    [1, 'a test cross', 2],
  ])('gives %d yellow to 1 green from %s', (expectedRatio, _, cross) => {
    const { yellow, green } = getResults('mendel-peas', { cross, seeds: 20_000 });

    expect(yellow / green / expectedRatio).toBeCloseTo(1, 1);
  });
});

describe('Rutherford’s gold foil', () => {
  const countDeflections = (threshold, energy) =>
    sumResults('gold-foil', { threshold, energy }, 'count');

  it('turns about 1 particle in 10,000 backwards', () => {
    expect(countDeflections(90, 5) / SEEDS.length).toBeCloseTo(96, -1);
  });

  it('counts in proportion to cot²(θ/2), the integral of the 1/sin⁴(θ/2) law', () => {
    expect(countDeflections(30, 5) / countDeflections(60, 5) / 4.643).toBeCloseTo(1, 1);
  });

  it('counts a quarter as many at twice the energy', () => {
    expect((4 * countDeflections(30, 8)) / countDeflections(30, 4)).toBeCloseTo(1, 1);
  });

  it('integrates a right-angle turn at half the distance of closest approach', () => {
    const [previous, last] = tracePath(45.5 / 2, 5, 1e5).slice(-2);

    expect(Math.atan2(last.y - previous.y, last.x - previous.x) * DEGREES_PER_RADIAN).toBeCloseTo(
      90,
      0,
    );
  });
});

describe.each(Object.keys(SIMULATIONS))('the published settings of %s', (id) => {
  it.each(['min', 'max'])('draw finite vertices with each slider at its %s', (limit) => {
    const { sliders } = readBuiltPack(`scene-experiment-${id}`);
    const settings = Object.fromEntries(sliders.map((slider) => [slider.name, slider[limit]]));
    const drawList = createDrawList();

    SIMULATIONS[id].drawApparatus(drawList, settings, true);
    SIMULATIONS[id].runTrial(settings, 1).drawFrame(drawList, 1);

    const vertices = [...drawList.shapeVertices, ...drawList.ballVertices];
    expect(new Set(vertices.map(Number.isFinite))).toEqual(new Set([true]));
  });
});
