import { describe, expect, it, onTestFinished } from 'vitest';

import { parseCompressedJson } from '../compressedJson';
import { findManifest, findPack } from '../repositories/contentRepository';
import { buildContent, setUpTestDatabase } from '../testing';
import { publishContent } from './publishContent';

const { database } = setUpTestDatabase();

function publishPacks(contentVersion, packs) {
  return publishContent(database, buildContent({ contentVersion, packs }));
}

async function readPackValue(id) {
  const pack = await findPack(database, id);
  return pack && parseCompressedJson(pack);
}

describe('publishContent', () => {
  it('replaces a changed pack', async () => {
    await publishPacks(1, { art: 'old' });

    await publishPacks(2, { art: 'new' });

    expect(await readPackValue('art')).toBe('new');
  });

  it('writes only the packs whose hash changed', async () => {
    await publishPacks(1, { art: 'old', music: 'old' });

    const result = await publishPacks(2, { art: 'old', music: 'new' });

    expect(result.writtenPackCount).toBe(1);
  });

  it('deletes a pack that the new manifest omits', async () => {
    await publishPacks(1, { art: 'old', music: 'old' });

    await publishPacks(2, { art: 'old' });

    expect(await readPackValue('music')).toBeUndefined();
  });

  it('changes nothing when the same packs are published again in any order', async () => {
    await publishPacks(1, { art: 'old', music: 'old' });

    const result = await publishPacks(1, { music: 'old', art: 'old' });

    expect(result).toEqual({ writtenPackCount: 0, deletedPackCount: 0 });
  });

  it.each([
    ['a changed pack', 5, { art: 'new', music: 'old' }],
    ['a removed pack', 5, { art: 'old' }],
    ['an added pack', 5, { art: 'old', music: 'old', physics: 'new' }],
    ['the same packs', 4, { art: 'old', music: 'old' }],
  ])('refuses %s with contentVersion %i after version 5', async (_description, version, packs) => {
    await publishPacks(5, { art: 'old', music: 'old' });

    await expect(publishPacks(version, packs)).rejects.toThrow(
      `contentVersion is ${version}, expected more than the published 5`,
    );
  });

  it.each([
    ['corrupt', Buffer.from('"odd"'), 'Pack "art" has hash'],
    ['truncated', Buffer.from('"ol'), 'Pack "art" has 3 bytes, expected 5'],
    ['missing', undefined, 'Pack "art" has 0 bytes, expected 5'],
  ])('refuses a %s pack body', async (_description, body, expectedMessage) => {
    const content = buildContent({ packs: { art: 'old' } });
    content.bodyByPackId.set('art', body);

    await expect(publishContent(database, content)).rejects.toThrow(expectedMessage);
  });

  it('keeps the previous content when a later write fails', async () => {
    await publishPacks(1, { art: 'old' });
    await database.query("ALTER TABLE content_packs ADD CONSTRAINT no_music CHECK (id <> 'music')");
    onTestFinished(() => database.query('ALTER TABLE content_packs DROP CONSTRAINT no_music'));

    await expect(publishPacks(2, { art: 'new', music: 'new' })).rejects.toThrow('no_music');

    expect(await readPackValue('art')).toBe('old');
    expect(await findManifest(database).then(parseCompressedJson)).toHaveProperty(
      'contentVersion',
      1,
    );
  });

  it('accepts one of several concurrent builds with the same contentVersion', async () => {
    const results = await Promise.allSettled(
      ['first', 'second', 'third', 'fourth'].map((value) => publishPacks(1, { art: value })),
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });
});
