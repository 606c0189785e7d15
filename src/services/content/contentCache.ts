import { manifestSchema } from '@tawny/domain/content';
import type { Manifest, PackEntry } from '@tawny/domain/content';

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
  const key = PACK_KEY_PREFIX + entry.hash;
  try {
    const text = (await services.keyValueStore.getItem(key)) ?? '';
    await verifyPackText(services, entry, text);
    return text;
  } catch (error) {
    await services.keyValueStore.removeItem(key);
    throw error;
  }
}

export function savePackText(
  keyValueStore: KeyValueStore,
  hash: string,
  text: string,
): Promise<void> {
  return keyValueStore.setItem(PACK_KEY_PREFIX + hash, text);
}

export async function listCachedHashes(keyValueStore: KeyValueStore): Promise<string[]> {
  return (await keyValueStore.getAllKeys())
    .filter((key) => key.startsWith(PACK_KEY_PREFIX))
    .map((key) => key.slice(PACK_KEY_PREFIX.length));
}

export async function deleteUnusedPacks(
  keyValueStore: KeyValueStore,
  manifestsInUse: Manifest[],
): Promise<void> {
  const usedHashes = new Set(manifestsInUse.flatMap(({ packs }) => packs.map(({ hash }) => hash)));
  const unusedHashes = (await listCachedHashes(keyValueStore)).filter(
    (hash) => !usedHashes.has(hash),
  );
  await Promise.all(unusedHashes.map((hash) => keyValueStore.removeItem(PACK_KEY_PREFIX + hash)));
}

export async function clearCache(keyValueStore: KeyValueStore): Promise<void> {
  await deleteUnusedPacks(keyValueStore, []);
  await keyValueStore.removeItem(MANIFEST_KEY);
}
