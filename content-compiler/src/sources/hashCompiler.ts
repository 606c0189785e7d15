import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listDirectory } from './files';

const AREA_IMPORT_PATTERN = /from '(?:@tawny\/domain|\.\.)\/(\w+)/g;

function readModules(directory: string): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts'))
    .sort()
    .map((name) => readFileSync(join(directory, name), 'utf8'))
    .join('');
}

/** Hashes the lockfile, the compiler's modules and the domain areas that they import. */
export function hashCompiler(repositoryDirectory: string): string {
  const domainDirectory = join(repositoryDirectory, 'domain/src');
  const domainAreas = listDirectory(domainDirectory);
  const digest = createHash('sha256');
  digest.update(readFileSync(join(repositoryDirectory, 'package-lock.json')));

  // Iteration also visits the directories that are added during it.
  const directories = new Set([join(repositoryDirectory, 'content-compiler/src')]);
  for (const directory of directories) {
    const code = readModules(directory);
    digest.update(code);
    for (const [, area = ''] of code.matchAll(AREA_IMPORT_PATTERN)) {
      if (domainAreas.includes(area)) {
        directories.add(join(domainDirectory, area));
      }
    }
  }
  return digest.digest('hex');
}
