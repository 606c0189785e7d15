import { listTableRecords } from '@tawny/domain/sync';
import { buildHatRecord, buildLessonRecord, buildProgress } from '@tawny/domain/testing';

import { listRemovals } from './listRemovals';

const LOCAL_RECORDS = [
  ...listTableRecords(
    buildProgress({
      doneLessonIds: ['speed', 'nile'],
      activeDates: ['2027-03-09'],
      badges: ['streak-7'],
      xp: 20,
      feathers: 30,
    }),
  ),
  buildHatRecord('hat-bow'),
];

describe('listRemovals', () => {
  it('lists every kind of record that the cloud lacks', () => {
    expect(listRemovals(LOCAL_RECORDS, [buildLessonRecord('nile')])).toEqual([
      '1 finished lesson',
      '1 day of learning',
      '1 badge',
      '20 XP',
      '30 feathers',
      expect.stringContaining('owl choices'),
    ]);
  });

  it('counts a lesson that the cloud has only attempted', () => {
    const attempted = buildLessonRecord('speed', { state: 'available' });

    expect(listRemovals([buildLessonRecord('speed')], [attempted])).toEqual(['1 finished lesson']);
  });

  it('is empty when the cloud has everything', () => {
    expect(listRemovals(LOCAL_RECORDS, LOCAL_RECORDS)).toEqual([]);
  });
});
