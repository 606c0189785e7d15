import { formatSyncTime } from './formatSyncTime';

describe('formatSyncTime', () => {
  it.each([
    [10, 'today at 18:05'],
    [9, 'yesterday at 18:05'],
    [3, 'on 3 March at 18:05'],
  ])('on 10 March describes day %i as "%s"', (day, expected) => {
    expect(formatSyncTime(new Date(2027, 2, day, 18, 5), new Date(2027, 2, 10, 19), 'en-GB')).toBe(
      expected,
    );
  });
});
