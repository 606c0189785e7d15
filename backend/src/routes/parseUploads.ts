import { progressSchema } from '@tawny/domain/progress';
import {
  getRecordId,
  MAX_VALUE_LENGTH,
  recordBatchSchema,
  type SyncRecord,
} from '@tawny/domain/sync';
import { z } from 'zod';

import { ApiError } from '../apiError';
import { parseInput } from './parseInput';

const batchSchema = z.compile(recordBatchSchema);

const { lesson, stats } = progressSchema.shape;

/** The merge reads fields of these types. The server stores any other type unread. */
const SCHEMA_BY_RECORD_TYPE = new Map<string, z.ZodType>(
  Object.entries({ lesson, stats }).map(([type, table]) => [
    type,
    z.compile(z.object({ value: table.valueType })),
  ]),
);

function findRecordProblem(record: SyncRecord): string | undefined {
  const valueLength = JSON.stringify(record.value).length;
  if (valueLength > MAX_VALUE_LENGTH) {
    return `value has length ${valueLength}, expected at most ${MAX_VALUE_LENGTH}`;
  }
  const issue = SCHEMA_BY_RECORD_TYPE.get(record.type)?.safeParse(record).error?.issues[0];
  return issue && `${issue.path.join('.')}: ${issue.message}`;
}

/** Parses the body of `PUT /sync`, and throws a 400 that names the first invalid record. */
export function parseUploads(body: unknown): SyncRecord[] {
  const { records } = parseInput(batchSchema, body);
  const ids = new Set<string>();
  for (const record of records) {
    const id = getRecordId(record);
    const problem = ids.has(id) ? 'expected once in a batch' : findRecordProblem(record);
    if (problem) {
      throw new ApiError('invalid_request', `Record "${id}": ${problem}`);
    }
    ids.add(id);
  }
  return records;
}
