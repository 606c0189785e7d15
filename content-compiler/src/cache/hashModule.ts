import { hash } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { buildSync } from 'esbuild';

import { listLockedVersions } from './listLockedVersions';
import { readLockfile, REPOSITORY_DIRECTORY } from './lockfile';

const PACKAGE_NAME_PATTERN = /^(?:@[^/]+\/)?[^/]+/;

const hashByModuleUrl = new Map<string, string>();

function calculateHash(moduleUrl: string): string {
  const { outputFiles, metafile } = buildSync({
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: [fileURLToPath(moduleUrl)],
    alias: { '@tawny/domain': './domain/src' },
    packages: 'external',
    platform: 'node',
    format: 'esm',
    bundle: true,
    minifyWhitespace: true,
    metafile: true,
    write: false,
  });
  const packageNames = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports)
    .flatMap(({ path }) => path.match(PACKAGE_NAME_PATTERN) ?? []);
  const versions = listLockedVersions(readLockfile(), 'content-compiler', packageNames);
  return hash('sha256', [...outputFiles.map(({ text }) => text), ...versions].join('\n'));
}

/** Hashes a bundle of the module and the versions of the packages that it imports. */
export function hashModule(moduleUrl: string): string {
  const moduleHash = hashByModuleUrl.get(moduleUrl) ?? calculateHash(moduleUrl);
  hashByModuleUrl.set(moduleUrl, moduleHash);
  return moduleHash;
}
