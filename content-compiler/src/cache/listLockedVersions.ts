import { posix } from 'node:path';

interface Lockfile {
  /** By installation directory, relative to the repository. */
  packages: Record<string, { version?: string; dependencies?: Record<string, string> }>;
}

/** Follows Node's resolution: the nearest node_modules directory that holds `name`. */
function findPackage(lockfile: Lockfile, directory: string, name: string): string | undefined {
  const path = posix.join(directory, 'node_modules', name);
  if (path in lockfile.packages) {
    return path;
  }
  return directory === '.' ? undefined : findPackage(lockfile, posix.dirname(directory), name);
}

/** Returns the sorted `name@version` of `packageNames` and of their transitive dependencies. */
export function listLockedVersions(
  lockfile: Lockfile,
  workspaceDirectory: string,
  packageNames: string[],
): string[] {
  const versionByPath = new Map<string, string>();

  function visitPackage(directory: string, name: string): void {
    const path = findPackage(lockfile, directory, name);
    if (path && !versionByPath.has(path)) {
      const { version, dependencies = {} } = lockfile.packages[path] ?? {};
      versionByPath.set(path, `${name}@${version}`);
      Object.keys(dependencies).forEach((dependency) => visitPackage(path, dependency));
    }
  }

  packageNames.forEach((name) => visitPackage(workspaceDirectory, name));
  return [...new Set(versionByPath.values())].sort();
}
