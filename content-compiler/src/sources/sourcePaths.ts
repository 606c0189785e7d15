import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { type BuildOptions, isSelected } from './buildContext';
import { listDirectory } from './files';

export function hasSource({ contentDirectory }: BuildOptions, sourcePath: string): boolean {
  return existsSync(join(contentDirectory, sourcePath));
}

export function listSourceNames({ contentDirectory }: BuildOptions, directory: string): string[] {
  return listDirectory(join(contentDirectory, directory));
}

/** Returns paths relative to the content directory, whether they are selected or not. */
export function listSourceFiles(options: BuildOptions, directory: string): string[] {
  return listSourceNames(options, directory).map((name) => `${directory}/${name}`);
}

export function listSelectedFiles(options: BuildOptions, directory: string): string[] {
  return listSourceFiles(options, directory).filter((file) => isSelected(options, file));
}
