import { z } from 'zod';

import { recordValueSchema } from '../records';

export const MAX_BATCH_RECORD_COUNT = 200;
/** In UTF-16 code units of JSON. */
export const MAX_VALUE_LENGTH = 8192;

/** Excludes "/", which separates the type from the key in a record id. */
const TYPE_PATTERN = /^[a-z][A-Za-z0-9]{0,39}$/;
/** Printable ASCII. Assigning the key "__proto__" would replace the prototype of a record table. */
const KEY_PATTERN = /^(?!__proto__$)[ -~]{1,200}$/;

export const syncRecordSchema = z.object({
  type: z.string().regex(TYPE_PATTERN),
  key: z.string().regex(KEY_PATTERN),
  value: recordValueSchema,
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;

export const recordPageSchema = z.object({
  records: z.array(syncRecordSchema),
  /** The `since` parameter of the next request. */
  cursor: z.string(),
  hasMore: z.boolean(),
});

export type RecordPage = z.infer<typeof recordPageSchema>;

/** The request and the response body of `PUT /sync`. */
export const recordBatchSchema = z.object({
  records: z.array(syncRecordSchema).max(MAX_BATCH_RECORD_COUNT),
});

export function getRecordId({ type, key }: SyncRecord): string {
  return `${type}/${key}`;
}

export function indexRecords(records: SyncRecord[]): Map<string, SyncRecord> {
  return new Map(records.map((record) => [getRecordId(record), record]));
}
