import type { PackDescriptor } from '@tawny/domain/content';
import { type LessonLibrary, loadLessonLibrary } from '@tawny/domain/owl';

import { ApiError } from '../apiError';
import type { Queryable } from '../database';
import { findManifest, findPack } from '../repositories/contentRepository';

/** The returned function parses the catalogue and the index again only after a publication. */
export function createLibraryLoader(database: Queryable): () => Promise<LessonLibrary> {
  let cache: { manifestText: string; library: LessonLibrary } | undefined;

  async function readPack<Pack>({ id, schema }: PackDescriptor<Pack>): Promise<Pack> {
    const pack = await findPack(database, id);
    if (!pack) {
      throw new ApiError('service_unavailable', `Pack "${id}" is not published`);
    }
    return schema.parse(JSON.parse(pack.body.toString()));
  }

  return async function loadLibrary() {
    const manifestText = JSON.stringify((await findManifest(database)) ?? null);
    if (cache?.manifestText !== manifestText) {
      cache = { manifestText, library: await loadLessonLibrary(readPack) };
    }
    return cache.library;
  };
}
