import type { SyncRecord } from '../sync';

export function buildLessonRecord(key: string, fields: object = {}): SyncRecord {
  return { type: 'lesson', key, value: { state: 'done', bestScore: 1, updatedAt: 1, ...fields } };
}

export function buildLessonRecords(recordCount: number, fields: object = {}): SyncRecord[] {
  return Array.from({ length: recordCount }, (_, index) =>
    buildLessonRecord(`lesson-${index}`, fields),
  );
}

export function buildHatRecord(itemId: string, updatedAt = 1): SyncRecord {
  return { type: 'owlSlots', key: 'hat', value: { itemId, updatedAt } };
}

export function buildStatsRecord(xp: number, feathers: number, updatedAt = 1): SyncRecord {
  return { type: 'stats', key: 'totals', value: { xp, feathers, updatedAt } };
}
