import { describe, expect, it } from 'vitest';

import { lintPackSizes } from './packSizes';

function buildPacks(packCount, byteCount, id = 'motion') {
  return Array(packCount).fill({
    id,
    bytes: Buffer.alloc(byteCount),
    sourcePath: 'lessons',
  });
}

describe('lintPackSizes', () => {
  it('accepts 40 packs of 1 MB', () => {
    expect(lintPackSizes(buildPacks(40, 1_000_000))).toEqual([]);
  });

  it('reports a total above 40 MB', () => {
    expect(lintPackSizes(buildPacks(41, 1_000_000))).toMatchObject([
      { message: 'expected at most 40000000 bytes in all packs, received 41000000' },
    ]);
  });

  it.each(['catalogue', 'lesson-index'])('accepts a %s pack above 1 MB', (id) => {
    expect(lintPackSizes(buildPacks(1, 8_000_000, id))).toEqual([]);
  });

  it('reports a pack above 1 MB', () => {
    expect(lintPackSizes(buildPacks(1, 1_000_001))).toMatchObject([
      { message: 'expected at most 1000000 bytes in pack "motion", received 1000001' },
    ]);
  });
});
