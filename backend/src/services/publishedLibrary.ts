import type { PackDescriptor } from '@tawny/domain/content';
import { type LessonLibrary, loadLessonLibrary } from '@tawny/domain/owl';

import { ApiError } from '../apiError';
import { parseCompressedJson } from '../compressedJson';
import type { Queryable } from '../database';
import { findManifestHash, findPack } from '../repositories/contentRepository';

/** The returned function keeps each pack that it has parsed. */
function createPackReader(database: Queryable): LessonLibrary['readPack'] {
  const packById = new Map<string, unknown>();

  return async function readPack<Pack>({ id, schema }: PackDescriptor<Pack>): Promise<Pack> {
    if (!packById.has(id)) {
      const record = await findPack(database, id);
      if (!record) {
        throw new ApiError('service_unavailable', `Pack "${id}" is not published`);
      }
      packById.set(id, schema.parse(await parseCompressedJson(record)));
    }
    return packById.get(id) as Pack;
  };
}

/** The returned function keeps one library, with its parsed packs, until the next publication. */
export function createLibraryLoader(database: Queryable): () => Promise<LessonLibrary> {
  let cache: { manifestHash: string | undefined; library: LessonLibrary } | undefined;

  return async function loadLibrary() {
    const manifestHash = await findManifestHash(database);
    if (!cache || cache.manifestHash !== manifestHash) {
      cache = { manifestHash, library: await loadLessonLibrary(createPackReader(database)) };
    }
    return cache.library;
  };
}
