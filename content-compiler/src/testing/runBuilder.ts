import { join } from 'node:path';

import { createContentFixture } from './contentFixture';
import { createBuildOptions } from '../cli/buildOptions';
import { createBuildContext, listSelectedDiagnostics } from '../sources/buildContext';

export async function runBuilder(builder, options) {
  const context = createBuildContext(options);
  const { packs, summaryLines } = await builder.buildPacks(context);
  const packById = Object.fromEntries(packs.map(({ id, bytes }) => [id, JSON.parse(bytes)]));
  const diagnostics = listSelectedDiagnostics(context);
  return {
    packs: Object.values(packById),
    packById,
    summaryLines,
    diagnostics,
    messages: diagnostics.map(({ message }) => message),
  };
}

/** Runs `builder` on the repository's content. */
export function buildPublishedScene(builder) {
  return runBuilder(builder, createBuildOptions([]));
}

/** Runs `builder` on a fixture in which `source` is its file, or the file `fileName` in its directory. */
export function buildSceneSource(builder, source, fileName = '') {
  const file = join(builder.sourcePaths[0], fileName);
  return runBuilder(builder, createContentFixture({ [file]: JSON.stringify(source, null, 2) }));
}
