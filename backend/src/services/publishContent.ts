import { isDeepStrictEqual } from 'node:util';

import type { Manifest, PackEntry } from '@tawny/domain/content';

import { calculateHash, compressJson, parseCompressedJson } from '../compressedJson';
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

interface VerifiedPack extends PackEntry {
  body: Buffer;
}

function createVerifiedPack(
  { id, hash, byteCount }: PackEntry,
  body: Buffer | undefined,
): VerifiedPack {
  if (body?.length !== byteCount) {
    throw new Error(`Pack "${id}" has ${body?.length ?? 0} bytes, expected ${byteCount}`);
  }
  const actualHash = calculateHash(body);
  if (actualHash !== hash) {
    throw new Error(`Pack "${id}" has hash ${actualHash}, expected ${hash}`);
  }
  return { id, hash, byteCount, body };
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
  const packs = manifest.packs.map((entry) =>
    createVerifiedPack(entry, bodyByPackId.get(entry.id)),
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
    const records: PackRecord[] = await Promise.all(
      changedPacks.map(async ({ id, body }) => ({ id, ...(await compressJson(body)) })),
    );
    for (const record of records) {
      await savePack(transaction, record);
    }
    const deletedPackCount = await deletePacksExcept(transaction, packIds);
    await saveManifest(transaction, await compressJson(JSON.stringify(manifest)));
    return { writtenPackCount: changedPacks.length, deletedPackCount };
  });
}
