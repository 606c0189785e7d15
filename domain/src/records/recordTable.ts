import { z } from 'zod';

/** The value of one synchronised record. An interface would not be assignable to a loose object. */
export type RecordValue = {
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
};

/** The records of one record type, by record key. */
export type RecordTable<Value extends RecordValue> = Record<string, Value>;

/**
 * The base of every record's schema. It keeps unknown fields, so that an older app version does not
 * drop what a newer one wrote.
 */
export const recordValueSchema = z.looseObject({ updatedAt: z.int().nonnegative() });

/**
 * Returns `table` with `fields` written to the record at `key`. The new `updatedAt` is later than
 * the one it replaces even if the device clock has moved backwards.
 */
export function putRecord<Value extends RecordValue, Fields extends object>(
  table: RecordTable<Value>,
  key: string,
  fields: Fields,
  now: Date,
): RecordTable<Value | (Fields & RecordValue)> {
  const previous = table[key];
  const updatedAt = Math.max(now.getTime(), (previous?.updatedAt ?? -1) + 1);
  return { ...table, [key]: { ...previous, ...fields, updatedAt } };
}
