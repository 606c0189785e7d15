import { interpolateTable } from '@tawny/domain/expeditions';
import type { TableRow } from '@tawny/domain/expeditions';
import {
  convertFromAstronomicalYear,
  convertToAstronomicalYear,
  countYearsBetween,
} from '@tawny/domain/timeMachine';
import type { TimeEra, TimeLandmark } from '@tawny/domain/timeMachine';

/** Maps years to offsets along the scrubber, in points. Each era has its own scale. */
export interface TimeScale {
  maxYear: number;
  maxOffset: number;
  tickYears: number[];
  getOffset: (year: number) => number;
  getYear: (offset: number) => number;
}

export function createTimeScale(eras: readonly TimeEra[], maxYear: number): TimeScale {
  const pastEras = eras.filter(({ year }) => year < maxYear);
  const offsetRows: TableRow[] = [];
  const tickYears: number[] = [];
  let maxOffset = 0;
  pastEras.forEach((era, index) => {
    const endYear = pastEras[index + 1]?.year ?? maxYear;
    offsetRows.push([convertToAstronomicalYear(era.year), maxOffset]);
    maxOffset += countYearsBetween(era.year, endYear) * era.pointsPerYear;
    for (let year = era.year; year < endYear; year += era.yearsPerTick) {
      tickYears.push(year === 0 ? 1 : year);
    }
  });
  offsetRows.push([maxYear, maxOffset]);
  const yearRows = offsetRows.map(([year, offset]): TableRow => [offset, year]);
  return {
    maxYear,
    maxOffset,
    tickYears,
    getOffset: (year) => interpolateTable(offsetRows, convertToAstronomicalYear(year)),
    getYear: (offset) =>
      convertFromAstronomicalYear(Math.round(interpolateTable(yearRows, offset))),
  };
}

export function findNearestLandmark(
  landmarks: readonly TimeLandmark[],
  scale: TimeScale,
  offset: number,
): TimeLandmark | undefined {
  const distances = landmarks.map(({ year }) => Math.abs(scale.getOffset(year) - offset));
  return landmarks[distances.indexOf(Math.min(...distances))];
}
