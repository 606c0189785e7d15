import { join } from 'node:path';

import { createBuildOptions } from '../../cli/buildOptions';
import { createBuildContext } from '../../sources/buildContext';
import { createContentFixture } from '../../testing/contentFixture';

async function runBuilder(builder, options) {
  const context = createBuildContext(options);
  const { packs } = await builder.buildPacks(context);
  return {
    packs: packs.map(({ bytes }) => JSON.parse(bytes)),
    messages: context.diagnostics.map(({ message }) => message),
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
