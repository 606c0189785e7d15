import type { SyncRecord } from './syncRecord';
import type { RecordValue } from '../records';

/** Values by record type and then by record key. */
export type Tables<Value = RecordValue> = Record<string, Record<string, Value>>;

interface TableEntry<Value> {
  type: string;
  key: string;
  value: Value;
}

/** A type or a key can be the name of an inherited property, such as "constructor". */
function getOwnValue<Value>(values: Record<string, Value>, name: string): Value | undefined {
  return Object.hasOwn(values, name) ? values[name] : undefined;
}

export function getTable<Value>(tables: Tables<Value>, type: string): Record<string, Value> {
  return getOwnValue(tables, type) ?? {};
}

export function findTableRecord(
  tables: Tables,
  { type, key }: Pick<SyncRecord, 'type' | 'key'>,
): SyncRecord | undefined {
  const value = getOwnValue(getTable(tables, type), key);
  return value && { type, key, value };
}

export function listTableRecords(tables: Tables): SyncRecord[] {
  return Object.entries(tables).flatMap(([type, table]) =>
    Object.entries(table).map(([key, value]) => ({ type, key, value })),
  );
}

/** Returns `tables` itself when there are no entries, so that nothing is written or rendered. */
export function putTableEntries<Value>(
  tables: Tables<Value>,
  entries: TableEntry<Value>[],
): Tables<Value> {
  const changedTables: Tables<Value> = {};
  for (const { type, key, value } of entries) {
    const table = getOwnValue(changedTables, type) ?? { ...getTable(tables, type) };
    table[key] = value;
    changedTables[type] = table;
  }
  return entries.length > 0 ? { ...tables, ...changedTables } : tables;
}
