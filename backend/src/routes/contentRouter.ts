import { idSchema } from '@tawny/domain/content';
import { type Request, type Response, Router } from 'express';
import { z } from 'zod';

import { ApiError } from '../apiError';
import type { Queryable } from '../database';
import { parseInput } from './parseInput';
import { type ContentFile, findManifest, findPack } from '../repositories/contentRepository';
import { decompressContentFile } from '../services/contentFile';

/** URLs stay the same across versions, so a cache must revalidate its copy by ETag. */
const CACHE_CONTROL = 'public, no-cache';

const packParametersSchema = z.object({ id: idSchema });

async function sendContentFile(
  request: Request,
  response: Response,
  file: ContentFile,
): Promise<void> {
  // The ETag is weak because the encoding changes the transferred bytes.
  response.set({ 'Cache-Control': CACHE_CONTROL, ETag: `W/"${file.hash}"` });
  response.type('json').vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(file.gzipBody);
  } else {
    response.send(await decompressContentFile(file));
  }
}

export function createContentRouter({ database }: { database: Queryable }): Router {
  const router = Router();

  router.get('/manifest', async (request, response) => {
    const manifest = await findManifest(database);
    if (!manifest) {
      throw new ApiError('not_found', 'No content is published');
    }
    await sendContentFile(request, response, manifest);
  });

  router.get('/packs/:id', async (request, response) => {
    const { id } = parseInput(packParametersSchema, request.params);
    const pack = await findPack(database, id);
    if (!pack) {
      throw new ApiError('not_found', `No pack has id "${id}"`);
    }
    await sendContentFile(request, response, pack);
  });

  return router;
}
