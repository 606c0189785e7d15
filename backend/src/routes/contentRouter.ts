import { idSchema } from '@tawny/domain/content';
import { Router } from 'express';
import { z } from 'zod';

import { ApiError } from '../apiError';
import type { Queryable } from '../database';
import { parseInput } from './parseInput';
import { sendCompressedJson } from './sendCompressedJson';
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
    response.set('Cache-Control', CACHE_CONTROL);
    await sendCompressedJson(response, manifest);
  });

  router.get('/packs/:id', async (request, response) => {
    const { id } = parseInput(packParametersSchema, request.params);
    const pack = await findPack(database, id);
    if (!pack) {
      throw new ApiError('not_found', `No pack has id "${id}"`);
    }
    response.set('Cache-Control', CACHE_CONTROL);
    await sendCompressedJson(response, pack);
  });

  return router;
}
