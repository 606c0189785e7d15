import { manifestSchema } from '@tawny/domain/content';
import type { Manifest, PackEntry } from '@tawny/domain/content';

import { openChunkedItem } from '../../storage/chunkedItem';
import type { AppServices, KeyValueStore } from '../AppServices';

const MANIFEST_KEY = 'tawny.content.manifest';
/** Packs are stored by hash, so a download never overwrites a pack that is in use. */
const PACK_KEY_PREFIX = 'tawny.content.pack.';

export type ContentServices = Pick<AppServices, 'bundledContent' | 'hasher' | 'keyValueStore'>;

/** An unreadable manifest counts as none: the next update downloads it again. */
export async function readCachedManifest(
  keyValueStore: KeyValueStore,
): Promise<Manifest | undefined> {
  try {
    const text = await keyValueStore.getItem(MANIFEST_KEY);
    return text === null ? undefined : manifestSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function saveManifest(keyValueStore: KeyValueStore, manifest: Manifest): Promise<void> {
  return keyValueStore.setItem(MANIFEST_KEY, JSON.stringify(manifest));
}

export async function verifyPackText(
  { hasher }: ContentServices,
  { id, hash }: PackEntry,
  text: string,
): Promise<void> {
  const actualHash = await hasher.calculateSha256(text);
  if (actualHash !== hash) {
    throw new Error(`pack "${id}" has hash ${actualHash}, expected ${hash}`);
  }
}

/** Rejects for a missing or corrupt pack, and deletes it so that the next update replaces it. */
export async function readCachedPackText(
  services: ContentServices,
  entry: PackEntry,
): Promise<string> {
  const item = openChunkedItem(services.keyValueStore, PACK_KEY_PREFIX + entry.hash);
  try {
    const text = (await item.readText()) ?? '';
    await verifyPackText(services, entry, text);
    return text;
  } catch (error) {
    await item.removeText();
    throw error;
  }
}

export function savePackText(
  keyValueStore: KeyValueStore,
  hash: string,
  text: string,
): Promise<void> {
  return openChunkedItem(keyValueStore, PACK_KEY_PREFIX + hash).writeText(text);
}

export async function listUncachedPacks(
  keyValueStore: KeyValueStore,
  entries: PackEntry[],
): Promise<PackEntry[]> {
  const keys = new Set(await keyValueStore.getAllKeys());
  return entries.filter(({ hash }) => !keys.has(PACK_KEY_PREFIX + hash));
}

/** The key of a chunk is its pack's key, a dot and a suffix. */
function parsePackHash(key: string): string {
  const [hash = ''] = key.slice(PACK_KEY_PREFIX.length).split('.');
  return hash;
}

export async function deleteUnusedPacks(
  keyValueStore: KeyValueStore,
  manifestsInUse: Manifest[],
): Promise<void> {
  const usedHashes = new Set(manifestsInUse.flatMap(({ packs }) => packs.map(({ hash }) => hash)));
  const unusedKeys = (await keyValueStore.getAllKeys()).filter(
    (key) => key.startsWith(PACK_KEY_PREFIX) && !usedHashes.has(parsePackHash(key)),
  );
  await Promise.all(unusedKeys.map((key) => keyValueStore.removeItem(key)));
}

export async function clearCache(keyValueStore: KeyValueStore): Promise<void> {
  await deleteUnusedPacks(keyValueStore, []);
  await keyValueStore.removeItem(MANIFEST_KEY);
}
