import { createNameSearch } from './nameSearch';

const searchCities = createNameSearch([
  { name: 'New York City', summary: 'NY, United States' },
  { name: 'São Paulo', summary: 'Brazil' },
  { name: 'Xi’an', summary: 'China' },
  { name: 'St. Louis', summary: 'MO, United States' },
  { name: 'York', summary: 'United Kingdom' },
]);

describe('createNameSearch', () => {
  it.each([
    ['  SAO   paulo ', ['São Paulo']],
    ['xian', ['Xi’an']],
    ['st louis', ['St. Louis']],
    ['york, united kingdom', ['York']],
    ['braz', ['São Paulo']],
    ['ork', []],
    ['(*', []],
  ])('matches word prefixes of "%s"', (query, expectedNames) => {
    expect(searchCities(query).map(({ name }) => name)).toEqual(expectedNames);
  });

  it('lists an exact name first', () => {
    expect(searchCities('york').map(({ name }) => name)).toEqual(['York', 'New York City']);
  });
});
