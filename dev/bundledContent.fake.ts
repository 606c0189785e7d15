import { PACK_FORMAT_VERSION } from '@tawny/domain/content';
import type { Manifest } from '@tawny/domain/content';

import type { BundledContent } from '../src/services/AppServices';

const FAKE_HASH = '0'.repeat(64);

interface FakeBundledContent extends BundledContent {
  manifest: Manifest;
  /** The id of every pack that was read, in order. */
  readPackIds: string[];
}

export function createFakeBundledContent(packsById: Record<string, unknown>): FakeBundledContent {
  const readPackIds: string[] = [];
  return {
    manifest: {
      formatVersion: PACK_FORMAT_VERSION,
      contentVersion: 1,
      packs: Object.keys(packsById).map((id) => ({ id, hash: FAKE_HASH, byteCount: 1 })),
    },
    readPackIds,
    readPackText: async (packId) => {
      readPackIds.push(packId);
      if (!(packId in packsById)) {
        throw new Error(`fake bundled content has no packId "${packId}"`);
      }
      return JSON.stringify(packsById[packId]);
    },
  };
}
