import { idSchema } from '@tawny/domain/content';
import { Router } from 'express';
import { z } from 'zod';

import { ApiError } from '../apiError';
import type { Queryable } from '../database';
import { parseInput } from './parseInput';
import { findManifest, findPack } from '../repositories/contentRepository';

/** URLs stay the same across versions, so a cache must revalidate its copy by ETag. */
const CACHE_CONTROL = 'public, no-cache';

const packParametersSchema = z.object({ id: idSchema });

export function createContentRouter({ database }: { database: Queryable }): Router {
  const router = Router();

  router.get('/manifest', async (_request, response) => {
    const manifest = await findManifest(database);
    if (!manifest) {
      throw new ApiError('not_found', 'No content is published');
    }
    response.set('Cache-Control', CACHE_CONTROL).json(manifest);
  });

  router.get('/packs/:id', async (request, response) => {
    const { id } = parseInput(packParametersSchema, request.params);
    const pack = await findPack(database, id);
    if (!pack) {
      throw new ApiError('not_found', `No pack has id "${id}"`);
    }
    // The ETag is weak because compression changes the transferred bytes.
    response.set({ 'Cache-Control': CACHE_CONTROL, ETag: `W/"${pack.hash}"` });
    response.type('json').send(pack.body);
  });

  return router;
}
