import { hash } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { buildSync } from 'esbuild';

import { listLockedVersions } from './listLockedVersions';
import { readLockfile, REPOSITORY_DIRECTORY } from './lockfile';

const PACKAGE_NAME_PATTERN = /^(?:@[^/]+\/)?[^/]+/;

interface ModuleBundle {
  /** JavaScript that imports only installed packages. */
  code: string;
  /** Covers `code` and the versions of those packages. */
  codeHash: string;
}

const bundleByModuleUrl = new Map<string, ModuleBundle>();

function createBundle(moduleUrl: string): ModuleBundle {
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
  const code = outputFiles.map(({ text }) => text).join('');
  return { code, codeHash: hash('sha256', [code, ...versions].join('\n')) };
}

export function bundleModule(moduleUrl: string): ModuleBundle {
  const bundle = bundleByModuleUrl.get(moduleUrl) ?? createBundle(moduleUrl);
  bundleByModuleUrl.set(moduleUrl, bundle);
  return bundle;
}
