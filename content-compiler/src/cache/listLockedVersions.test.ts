import { describe, expect, it } from 'vitest';

import { listLockedVersions } from './listLockedVersions';

const LOCKFILE = {
  packages: {
    'node_modules/geo': { version: '1.0.0', dependencies: { array: '^2' } },
    'node_modules/array': { version: '2.0.0' },
    'node_modules/yaml': { version: '1.0.0' },
    'compiler/node_modules/yaml': { version: '2.0.0' },
  },
};

describe('listLockedVersions', () => {
  it('lists only the named packages and their dependencies', () => {
    expect(listLockedVersions(LOCKFILE, 'compiler', ['geo'])).toEqual(['array@2.0.0', 'geo@1.0.0']);
  });

  it("prefers the workspace's own copy of a package", () => {
    expect(listLockedVersions(LOCKFILE, 'compiler', ['yaml'])).toEqual(['yaml@2.0.0']);
  });
});
