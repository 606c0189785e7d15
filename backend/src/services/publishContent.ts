import { isDeepStrictEqual } from 'node:util';

import type { Manifest, PackEntry } from '@tawny/domain/content';

import { compressJson, parseCompressedJson } from '../compressedJson';
import type { Database } from '../database';
import type { ContentBuild } from './contentBuild';
import {
  deletePacksExcept,
  findManifest,
  lockManifest,
  type PackRecord,
  saveManifest,
  savePack,
} from '../repositories/contentRepository';

interface PublishResult {
  writtenPackCount: number;
  deletedPackCount: number;
}

async function createVerifiedPack(
  { id, hash, byteCount }: PackEntry,
  body: Buffer | undefined,
): Promise<PackRecord> {
  if (body?.length !== byteCount) {
    throw new Error(`Pack "${id}" has ${body?.length ?? 0} bytes, expected ${byteCount}`);
  }
  const json = await compressJson(body);
  if (json.hash !== hash) {
    throw new Error(`Pack "${id}" has hash ${json.hash}, expected ${hash}`);
  }
  return { id, ...json };
}

function indexHashesById(packs: PackEntry[]): Map<string, string> {
  return new Map(packs.map(({ id, hash }) => [id, hash]));
}

/** Apps update only to a higher contentVersion, so any other change would never reach them. */
function verifyContentVersion(manifest: Manifest, published: Manifest): void {
  const isIdentical =
    manifest.contentVersion === published.contentVersion &&
    manifest.formatVersion === published.formatVersion &&
    isDeepStrictEqual(indexHashesById(manifest.packs), indexHashesById(published.packs));

  if (!isIdentical && manifest.contentVersion <= published.contentVersion) {
    throw new Error(
      `contentVersion is ${manifest.contentVersion}, expected more than the published ` +
        `${published.contentVersion} because the builds differ`,
    );
  }
}

/** Replaces the published content in one transaction. Publishing a build twice changes nothing. */
export async function publishContent(
  database: Database,
  { manifest, bodyByPackId }: ContentBuild,
): Promise<PublishResult> {
  const packs = await Promise.all(
    manifest.packs.map((entry) => createVerifiedPack(entry, bodyByPackId.get(entry.id))),
  );
  const packIds = packs.map(({ id }) => id);

  return database.runTransaction(async (transaction) => {
    await lockManifest(transaction);
    const publishedJson = await findManifest(transaction);
    const published = publishedJson && (await parseCompressedJson<Manifest>(publishedJson));
    if (published) {
      verifyContentVersion(manifest, published);
    }

    const publishedHashById = indexHashesById(published?.packs ?? []);
    const changedPacks = packs.filter(({ id, hash }) => publishedHashById.get(id) !== hash);
    for (const pack of changedPacks) {
      await savePack(transaction, pack);
    }
    const deletedPackCount = await deletePacksExcept(transaction, packIds);
    await saveManifest(transaction, await compressJson(JSON.stringify(manifest)));
    return { writtenPackCount: changedPacks.length, deletedPackCount };
  });
}
