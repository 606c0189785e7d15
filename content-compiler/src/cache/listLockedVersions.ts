import { type Lockfile, resolveDependencies } from './lockfile';

/** Returns the sorted `name@version` of `packageNames` and of their transitive dependencies. */
export function listLockedVersions(
  lockfile: Lockfile,
  workspaceDirectory: string,
  packageNames: string[],
): string[] {
  const versions = [...resolveDependencies(lockfile, workspaceDirectory, packageNames)].map(
    ([path, name]) => `${name}@${lockfile.packages[path]?.version}`,
  );
  return [...new Set(versions)].sort();
}
