import { readFileSync } from 'node:fs';
import { join, posix, resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../../..');

export interface Lockfile {
  /** By installation directory, relative to the repository. */
  packages: Record<string, { version?: string; dependencies?: Record<string, string> }>;
}

export function readLockfile(): Lockfile {
  return JSON.parse(readFileSync(join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8'));
}

/** Follows Node's resolution: the nearest node_modules directory that holds `name`. */
export function findPackage(
  lockfile: Lockfile,
  directory: string,
  name: string,
): string | undefined {
  const path = posix.join(directory, 'node_modules', name);
  if (path in lockfile.packages) {
    return path;
  }
  return directory === '.' ? undefined : findPackage(lockfile, posix.dirname(directory), name);
}

/** Returns the names of `packageNames` and their transitive dependencies, by installation directory. */
export function resolveDependencies(
  lockfile: Lockfile,
  workspaceDirectory: string,
  packageNames: string[],
  excludedNames: string[] = [],
): Map<string, string> {
  const nameByPath = new Map<string, string>();

  function visitPackage(directory: string, name: string): void {
    const path = findPackage(lockfile, directory, name);
    if (path && !nameByPath.has(path) && !excludedNames.includes(name)) {
      nameByPath.set(path, name);
      const dependencyNames = Object.keys(lockfile.packages[path]?.dependencies ?? {});
      dependencyNames.forEach((dependencyName) => visitPackage(path, dependencyName));
    }
  }

  packageNames.forEach((name) => visitPackage(workspaceDirectory, name));
  return nameByPath;
}
