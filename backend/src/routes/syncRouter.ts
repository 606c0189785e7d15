import { progressSchema } from '@tawny/domain/progress';
import {
  getRecordId,
  MAX_VALUE_LENGTH,
  recordBatchSchema,
  type SyncRecord,
} from '@tawny/domain/sync';
import { Router } from 'express';
import { z } from 'zod';

import { ApiError } from '../apiError';
import type { Database } from '../database';
import { parseInput } from './parseInput';
import { requireUid } from '../middleware/authentication';
import { forbidCaching } from '../middleware/forbidCaching';
import { createRateLimiter } from '../services/rateLimiter';
import type { AuthDependencies } from '../services/sessions';
import { readRecordPage, storeRecords } from '../services/syncRecords';

/** A first sync of a full account takes 350 requests. */
const SYNCS_BY_ACCOUNT = { name: 'syncs-by-account', maxCount: 600, windowSeconds: 60 };

const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{0,18}$/, 'expected the cursor of an earlier response')
    .optional(),
});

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

function parseUploads(body: unknown): SyncRecord[] {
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

export function createSyncRouter(dependencies: AuthDependencies & { database: Database }): Router {
  const { database } = dependencies;
  const limiter = createRateLimiter(dependencies, SYNCS_BY_ACCOUNT);
  const router = Router().use(forbidCaching);

  router.get('/', async (request, response) => {
    const uid = await requireUid(dependencies, request);
    await limiter.countRequest(uid);
    const { since } = parseInput(pullQuerySchema, request.query);
    response.json(await readRecordPage(database, uid, since || '0'));
  });

  router.put('/', async (request, response) => {
    const uid = await requireUid(dependencies, request);
    await limiter.countRequest(uid);
    response.json({ records: await storeRecords(database, uid, parseUploads(request.body)) });
  });

  return router;
}
