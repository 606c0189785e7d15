import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type Manifest, manifestSchema } from '@tawny/domain/content';

/** Relative to the repository root, where npm runs its scripts. */
export const CONTENT_BUILD_DIRECTORY = 'content/dist';

/** The output of `npm run content:build`. */
export interface ContentBuild {
  manifest: Manifest;
  bodyByPackId: Map<string, Buffer>;
}

export async function readContentBuild(directory: string): Promise<ContentBuild> {
  const manifestJson = await readFile(path.join(directory, 'manifest.json'), 'utf8');
  const manifest = manifestSchema.parse(JSON.parse(manifestJson));

  const bodyByPackId = new Map<string, Buffer>();
  for (const { id } of manifest.packs) {
    bodyByPackId.set(id, await readFile(path.join(directory, `${id}.pack`)));
  }
  return { manifest, bodyByPackId };
}
