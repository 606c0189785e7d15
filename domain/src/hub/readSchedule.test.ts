import { describe, expect, it } from 'vitest';

import { POST_SCHEDULE } from './hubPacks';
import { readDailyMoment, readPublishedEntries } from './readSchedule';
import { buildMoment, buildPackSource, buildPost } from '../testing';

const DATES = ['2027-02-28', '2027-03-02', '2027-03-03', '2027-04-01'];

describe('readDailyMoment', () => {
  const source = buildPackSource({ moments: DATES.map((date) => buildMoment({ date })) });

  it.each([
    ["today's moment", '2027-03-02', '2027-03-02'],
    ["yesterday's moment when today has none", '2027-03-04', '2027-03-03'],
    ["the previous month's last moment", '2027-03-01', '2027-02-28'],
    ['the last moment after the schedule ends', '2029-07-01', '2027-04-01'],
    ['nothing before the schedule starts', '2027-02-27', undefined],
  ])('resolves to %s', async (_name, today, expectedDate) => {
    expect((await readDailyMoment(source, today))?.date).toBe(expectedDate);
  });
});

describe('readPublishedEntries', () => {
  it('omits the posts that are dated after today', async () => {
    const source = buildPackSource({
      posts: DATES.map((publishedAt) => buildPost({ publishedAt })),
    });

    const posts = await readPublishedEntries(source, POST_SCHEDULE, '2027-03-02');

    expect(posts.map(({ publishedAt }) => publishedAt)).toEqual(['2027-02-28', '2027-03-02']);
  });
});
