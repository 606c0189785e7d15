import { Router } from 'express';

import type { Queryable } from '../database';

export function createHealthRouter({ database }: { database: Queryable }): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    await database.query('SELECT 1');
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });

  return router;
}
