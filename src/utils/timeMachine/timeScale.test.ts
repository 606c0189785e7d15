import { createTimeScale } from './timeScale';

const ERAS = [
  { year: -3000, pointsPerYear: 1.3, yearsPerTick: 100 },
  { year: 1800, pointsPerYear: 10, yearsPerTick: 10 },
];
const scale = createTimeScale(ERAS, 2027);

describe('createTimeScale', () => {
  it('maps every year to an offset and back', () => {
    const years = Array.from({ length: 5028 }, (_, index) => index - 3000).filter(
      (year) => year !== 0,
    );

    expect(years.map((year) => scale.getYear(scale.getOffset(year)))).toEqual(years);
  });

  it('puts 1 CE one year after 1 BCE', () => {
    expect(scale.getOffset(1) - scale.getOffset(-1)).toBeCloseTo(1.3);
  });

  it('has no tick for year 0', () => {
    expect(scale.tickYears.slice(29, 32)).toEqual([-100, 1, 100]);
  });

  it.each([
    [-50, -3000],
    [1e6, 2027],
  ])('clamps offset %d to year %d', (offset, year) => {
    expect(scale.getYear(offset)).toBe(year);
  });
});
