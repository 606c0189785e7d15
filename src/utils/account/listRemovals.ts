import { getRecordId, indexRecords } from '@tawny/domain/sync';
import type { SyncRecord } from '@tawny/domain/sync';

import { formatCount } from '../text/formatCount';

const PROGRESS_RECORD_TYPES = ['lesson', 'exercise', 'activeDate', 'badge', 'stats'];

function getTotal(records: SyncRecord[], fieldName: 'xp' | 'feathers'): number {
  return Number(records.find(({ type }) => type === 'stats')?.value[fieldName] ?? 0);
}

/** What the learner loses when `cloudRecords` replace `localRecords`, as phrases for display. */
export function listRemovals(localRecords: SyncRecord[], cloudRecords: SyncRecord[]): string[] {
  const cloudById = indexRecords(cloudRecords);

  function countLocalOnly(isCounted: (record: SyncRecord) => boolean): number {
    return localRecords.filter(isCounted).filter((local) => {
      const cloud = cloudById.get(getRecordId(local));
      return !cloud || !isCounted(cloud);
    }).length;
  }

  const lessonCount = countLocalOnly(
    ({ type, value }) => type === 'exercise' || (type === 'lesson' && value.state === 'done'),
  );
  const dayCount = countLocalOnly(({ type }) => type === 'activeDate');
  const badgeCount = countLocalOnly(({ type }) => type === 'badge');
  const xp = getTotal(localRecords, 'xp') - getTotal(cloudRecords, 'xp');
  const featherCount = getTotal(localRecords, 'feathers') - getTotal(cloudRecords, 'feathers');
  const hasOtherChanges = localRecords.some(
    (local) =>
      !PROGRESS_RECORD_TYPES.includes(local.type) &&
      cloudById.get(getRecordId(local))?.value.updatedAt !== local.value.updatedAt,
  );

  return [
    lessonCount > 0 && formatCount(lessonCount, 'finished lesson'),
    dayCount > 0 && formatCount(dayCount, 'day of learning', 'days of learning'),
    badgeCount > 0 && formatCount(badgeCount, 'badge'),
    xp > 0 && formatCount(xp, 'XP', 'XP'),
    featherCount > 0 && formatCount(featherCount, 'feather'),
    hasOtherChanges && 'Saved posts, practice and owl choices that are only here',
  ].filter((phrase) => phrase !== false);
}
