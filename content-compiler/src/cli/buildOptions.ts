import { existsSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

import { UsageError } from './runCommand';
import { bundleModule } from '../cache/bundleModule';
import { REPOSITORY_DIRECTORY } from '../cache/lockfile';
import { LESSONS_DIRECTORY } from '../lessons/loadCourses';
import type { BuildOptions } from '../sources/buildContext';

export const CONTENT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'content');
const COMPILER_URL = new URL('../packs/compileContent.ts', import.meta.url).href;

/** Resolves a course id or a path to a path relative to the content directory. */
function resolveTarget(target: string): string {
  const path = [resolve(CONTENT_DIRECTORY, LESSONS_DIRECTORY, target), resolve(target)].find(
    (candidate) => candidate.startsWith(CONTENT_DIRECTORY + sep) && existsSync(candidate),
  );
  if (!path) {
    throw new UsageError(
      `expected the id of a course with a directory in content/${LESSONS_DIRECTORY}, or an existing path inside content/, received "${target}"`,
    );
  }
  return relative(CONTENT_DIRECTORY, path).replaceAll(sep, '/');
}

/** Returns the options for this repository's content. No `targets` selects everything. */
export function createBuildOptions(targets: string[]): BuildOptions {
  return {
    contentDirectory: CONTENT_DIRECTORY,
    cacheDirectory: join(REPOSITORY_DIRECTORY, '.cache/content'),
    compilerHash: bundleModule(COMPILER_URL).codeHash,
    selectedPaths: targets.map(resolveTarget),
  };
}
