import { dequal } from 'dequal/lite';
import stringifyStably from 'fast-json-stable-stringify';

import type { SyncRecord } from './syncRecord';

type FieldMerger = (first: unknown, second: unknown) => unknown;

const selectMaximum: FieldMerger = (first, second) => Math.max(Number(first), Number(second));

const selectDoneState: FieldMerger = (first, second) => (second === 'done' ? second : first);

/** ISO 8601 times sort as text, and `sort` puts undefined last. */
const selectEarliestTime: FieldMerger = (first, second) => [first, second].sort()[0];

/** By record type, the fields that never regress, whichever write is later. */
const MONOTONIC_FIELDS = new Map<string, Record<string, FieldMerger>>([
  ['stats', { xp: selectMaximum, feathers: selectMaximum }],
  ['lesson', { state: selectDoneState, bestScore: selectMaximum, completedAt: selectEarliestTime }],
]);

/** Omits the monotonic fields: a merge changes them, so they would make ties depend on the order. */
function getTieBreaker({ type, value }: SyncRecord): string {
  const omittedNames = Object.keys(MONOTONIC_FIELDS.get(type) ?? {});
  return stringifyStably(
    Object.fromEntries(Object.entries(value).filter(([name]) => !omittedNames.includes(name))),
  );
}

function selectLastWrite(first: SyncRecord, second: SyncRecord): SyncRecord {
  if (first.value.updatedAt === second.value.updatedAt) {
    return getTieBreaker(first) >= getTieBreaker(second) ? first : second;
  }
  return first.value.updatedAt > second.value.updatedAt ? first : second;
}

/** Merges two versions of one record. Commutative, associative and idempotent. */
export function mergeRecord(current: SyncRecord | undefined, incoming: SyncRecord): SyncRecord {
  if (!current) {
    return incoming;
  }
  const value = { ...selectLastWrite(current, incoming).value };
  for (const [name, mergeField] of Object.entries(MONOTONIC_FIELDS.get(incoming.type) ?? {})) {
    const field = mergeField(current.value[name], incoming.value[name]);
    if (field !== undefined) {
      value[name] = field;
    }
  }
  return { ...incoming, value };
}

function replaceUpdatedAt(record: SyncRecord, updatedAt: number): SyncRecord {
  return { ...record, value: { ...record.value, updatedAt } };
}

/**
 * The server's merge. It clamps a future `updatedAt`, so that a fast clock cannot override other
 * devices' later edits. Returns `stored` itself when `uploaded` changes nothing.
 */
export function mergeUpload(
  stored: SyncRecord | undefined,
  uploaded: SyncRecord,
  now: Date,
): SyncRecord {
  const maxUpdatedAt = Math.max(now.getTime(), (stored?.value.updatedAt ?? -1) + 1);
  const isClamped = uploaded.value.updatedAt > maxUpdatedAt;
  const merged = mergeRecord(
    stored,
    isClamped ? replaceUpdatedAt(uploaded, maxUpdatedAt) : uploaded,
  );
  if (!stored) {
    return merged;
  }
  // A repeated upload is clamped to a later time, which alone is not a change.
  const comparable = isClamped ? replaceUpdatedAt(merged, stored.value.updatedAt) : merged;
  return dequal(comparable.value, stored.value) ? stored : merged;
}
