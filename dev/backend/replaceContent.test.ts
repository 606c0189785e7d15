import { describe, expect, it } from 'vitest';

import { replaceContent } from './replaceContent';
import { parseCompressedJson } from '../../backend/src/compressedJson';
import { findManifest } from '../../backend/src/repositories/contentRepository';
import { buildContent, setUpTestDatabase } from '../../backend/src/testing';

const { database } = setUpTestDatabase();

describe('replaceContent', () => {
  it('replaces content that has a higher contentVersion', async () => {
    await replaceContent(database, buildContent({ contentVersion: 2, packs: { art: 'new' } }));
    const olderContent = buildContent({ contentVersion: 1, packs: { art: 'old' } });

    await replaceContent(database, olderContent);

    expect(await findManifest(database).then(parseCompressedJson)).toEqual(olderContent.manifest);
  });
});
