import { Router } from 'express';

import type { Queryable } from '../database';
import { forbidCaching } from '../middleware/forbidCaching';

export function createHealthRouter({ database }: { database: Queryable }): Router {
  const router = Router();

  router.get('/', forbidCaching, async (_request, response) => {
    await database.query('SELECT 1');
    response.json({ status: 'ok' });
  });

  return router;
}
