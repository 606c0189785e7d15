import { secondsInMinute } from 'date-fns/constants';
import { Router } from 'express';
import { z } from 'zod';

import type { Database } from '../database';
import { parseInput } from './parseInput';
import { parseUploads } from './parseUploads';
import { requireUid } from '../middleware/authentication';
import { forbidCaching } from '../middleware/forbidCaching';
import { createRateLimiter } from '../services/rateLimiter';
import type { AuthDependencies } from '../services/sessions';
import { readRecordPage, storeRecords } from '../services/syncRecords';

/** A first sync of a full account takes 350 requests. */
const SYNCS_BY_ACCOUNT = {
  name: 'syncs-by-account',
  maxCount: 600,
  windowSeconds: secondsInMinute,
};

const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{0,18}$/, 'expected the cursor of an earlier response')
    .optional(),
});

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
