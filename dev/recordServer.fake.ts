import { getRecordId, mergeUpload } from '@tawny/domain/sync';
import type { RecordServer, SyncRecord } from '@tawny/domain/sync';

interface FakeRecordServerOptions {
  getNow: () => Date;
  records?: SyncRecord[];
  pageSize?: number;
}

interface FakeRecordServer extends RecordServer {
  listRecords(): SyncRecord[];
}

/** One account's records in memory, with the API's merge and cursor rules. */
export function createFakeRecordServer({
  getNow,
  records = [],
  pageSize = 500,
}: FakeRecordServerOptions): FakeRecordServer {
  const rowById = new Map<string, { record: SyncRecord; revision: number }>();
  let lastRevision = 0;

  function storeRecord(uploaded: SyncRecord): SyncRecord {
    const stored = rowById.get(getRecordId(uploaded))?.record;
    const record = mergeUpload(stored, uploaded, getNow());
    if (record !== stored) {
      lastRevision += 1;
      rowById.set(getRecordId(record), { record, revision: lastRevision });
    }
    return record;
  }

  records.forEach(storeRecord);
  return {
    listRecords: () => [...rowById.values()].map(({ record }) => record),
    pushBatch: async (batch) => batch.map(storeRecord),
    pullPage: async (cursor = '0') => {
      const newRows = [...rowById.values()]
        .filter(({ revision }) => revision > Number(cursor))
        .sort((first, second) => first.revision - second.revision);
      const pageRows = newRows.slice(0, pageSize);
      return {
        records: pageRows.map(({ record }) => record),
        cursor: String(pageRows.at(-1)?.revision ?? cursor),
        hasMore: newRows.length > pageSize,
      };
    },
  };
}
