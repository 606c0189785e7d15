import { createHash } from 'node:crypto';

import { PACK_FORMAT_VERSION } from '@tawny/domain/content';

/** `packs` maps each pack id to the value that becomes its JSON body. */
export function buildContent({ contentVersion = 1, packs = { catalogue: {} } as object } = {}) {
  const bodyByPackId = new Map(
    Object.entries(packs).map(([id, value]) => [id, Buffer.from(JSON.stringify(value))]),
  );
  const entries = [...bodyByPackId].map(([id, body]) => ({
    id,
    hash: createHash('sha256').update(body).digest('hex'),
    byteCount: body.length,
  }));
  return {
    manifest: { formatVersion: PACK_FORMAT_VERSION, contentVersion, packs: entries },
    bodyByPackId,
  };
}
