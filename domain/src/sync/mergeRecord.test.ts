import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { mergeRecord, mergeUpload } from './mergeRecord';
import { buildHatRecord, buildLessonRecord, buildStatsRecord, PROPERTY_OPTIONS } from '../testing';

/** Few distinct values, so that ties are common. */
const lessonRecords = fc
  .record(
    {
      updatedAt: fc.nat(2),
      state: fc.constantFrom('available', 'done'),
      bestScore: fc.constantFrom(0, 0.5, 1),
      completedAt: fc.constantFrom('2027-01-01T10:00:00.000Z', '2027-02-01T10:00:00.000Z'),
      newerField: fc.nat(2),
    },
    { requiredKeys: ['updatedAt', 'state', 'bestScore'] },
  )
  .map((fields) => buildLessonRecord('speed', fields));

describe('mergeRecord', () => {
  it('keeps the later write', () => {
    const later = buildHatRecord('hat-bow', 2);

    expect(mergeRecord(later, buildHatRecord('hat-top', 1))).toEqual(later);
  });

  it('takes the maximum of xp and of feathers separately', () => {
    const merged = mergeRecord(buildStatsRecord(50, 10, 1), buildStatsRecord(20, 30, 2));

    expect(merged).toEqual(buildStatsRecord(50, 30, 2));
  });

  it('keeps a passed lesson after a later failed attempt', () => {
    const passed = buildLessonRecord('speed', { completedAt: '2027-01-01T10:00:00.000Z' });
    const failed = buildLessonRecord('speed', { state: 'available', bestScore: 0.2, updatedAt: 2 });

    expect(mergeRecord(passed, failed).value).toEqual({ ...passed.value, updatedAt: 2 });
  });

  it('is commutative', () => {
    const property = fc.property(lessonRecords, lessonRecords, (first, second) => {
      expect(mergeRecord(first, second)).toEqual(mergeRecord(second, first));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is associative', () => {
    const property = fc.property(
      lessonRecords,
      lessonRecords,
      lessonRecords,
      (first, second, third) => {
        expect(mergeRecord(mergeRecord(first, second), third)).toEqual(
          mergeRecord(first, mergeRecord(second, third)),
        );
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is idempotent', () => {
    const property = fc.property(lessonRecords, (record) => {
      expect(mergeRecord(record, record)).toStrictEqual(record);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('mergeUpload', () => {
  it('clamps a future updatedAt to now', () => {
    const merged = mergeUpload(undefined, buildHatRecord('hat-bow', 9000), new Date(100));

    expect(merged).toEqual(buildHatRecord('hat-bow', 100));
  });

  it('lets a clamped edit replace a record stored in the same millisecond', () => {
    const merged = mergeUpload(
      buildHatRecord('hat-top', 100),
      buildHatRecord('hat-bow', 9000),
      new Date(100),
    );

    expect(merged).toEqual(buildHatRecord('hat-bow', 101));
  });

  it('changes nothing when a clamped upload is repeated later', () => {
    const stored = buildHatRecord('hat-bow', 100);

    expect(mergeUpload(stored, buildHatRecord('hat-bow', 9000), new Date(200))).toBe(stored);
  });
});
