import { describe, expect, it } from 'vitest';

import { CONTINENTS } from './eventSource';
import { lintCoverage } from './lintCoverage';

const YEARLY_EVENTS = Array.from({ length: 5025 }, (_, index) => ({
  year: index - 3000,
  region: index < CONTINENTS.length ? CONTINENTS[index] : 'World',
  subjectId: index === 50 ? 'art' : 'history',
}));
const SUBJECT_IDS = ['art', 'history'];

describe('lintCoverage', () => {
  it('accepts an event in every year', () => {
    expect(lintCoverage(YEARLY_EVENTS, SUBJECT_IDS)).toEqual([]);
  });

  it.each([
    ['1800, received 0', ({ year }) => year === 1800],
    ['2024, received 0', ({ year }) => year === 2024],
    ['1000 to 1009, received 0', ({ year }) => year >= 1000 && year <= 1009],
    ['100 BCE to 1 BCE, received 2', ({ year }) => year > -100 && year < -1],
    ['901 CE to 1000, received 2', ({ year }) => year > 901 && year < 1000],
    ['Oceania', ({ region }) => region === 'Oceania'],
    ['art', ({ subjectId }) => subjectId === 'art'],
    ['total', ({ year }) => year > -2900 && year < 1800 && year % 10 !== 0],
  ])('reports too few events in %s', (scope, isRemoved) => {
    const events = YEARLY_EVENTS.filter((event) => !isRemoved(event));

    expect(lintCoverage(events, SUBJECT_IDS)).toEqual([expect.stringContaining(`in ${scope}`)]);
  });
});
