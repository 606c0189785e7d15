import { CATALOGUE_PACK, describeCoursePack, manifestSchema } from '@tawny/domain/content';
import type { Manifest, PackEntry } from '@tawny/domain/content';

import { isUpgrade, listChangedPacks } from './compareManifests';
import {
  clearCache,
  deleteUnusedPacks,
  listUncachedPacks,
  readCachedManifest,
  saveManifest,
  savePackText,
  verifyPackText,
} from './contentCache';
import type { ContentServices } from './contentCache';
import type { ApiClient } from '../api/apiClient';

/** A megabyte takes about this long on a slow mobile connection. */
const TIMEOUT_MS_PER_MEGABYTE = 60_000;
/** Its id is the prefix of every course pack's id. */
const ANY_COURSE_PACK = describeCoursePack('');

interface Download {
  services: ContentServices;
  api: ApiClient;
  /** The manifest of the content on screen, whose packs must stay readable. */
  activeManifest: Manifest;
  /** Called with a fraction from 0 to 1, and only if there is a pack to download. */
  onProgress: (fraction: number) => void;
}

function countBytes(entries: PackEntry[]): number {
  return entries.reduce((total, { byteCount }) => total + byteCount, 0);
}

/** Other features' packs are parsed when they are read, with the bundled pack as a substitute. */
function assertReadable(packId: string, text: string): void {
  const pack: unknown = JSON.parse(text);
  if (packId === CATALOGUE_PACK.id) {
    CATALOGUE_PACK.schema.parse(pack);
  } else if (packId.startsWith(ANY_COURSE_PACK.id)) {
    ANY_COURSE_PACK.schema.parse(pack);
  }
}

async function downloadPacks(
  { services, api, onProgress }: Download,
  entries: PackEntry[],
): Promise<void> {
  for (const [index, entry] of entries.entries()) {
    onProgress(countBytes(entries.slice(0, index)) / countBytes(entries));
    const text = await api.requestText({
      method: 'GET',
      path: `/content/packs/${entry.id}`,
      timeoutMs: Math.ceil(entry.byteCount / 1e6) * TIMEOUT_MS_PER_MEGABYTE,
    });
    await verifyPackText(services, entry, text);
    assertReadable(entry.id, text);
    await savePackText(services.keyValueStore, entry.hash, text);
  }
}

/** Returns the newest manifest on the device, and drops a cache that an app update has superseded. */
async function reconcileCache(
  { keyValueStore }: ContentServices,
  bundledManifest: Manifest,
): Promise<Manifest> {
  const cachedManifest = await readCachedManifest(keyValueStore);
  if (cachedManifest && !isUpgrade(cachedManifest, bundledManifest)) {
    await clearCache(keyValueStore);
    return bundledManifest;
  }
  return cachedManifest ?? bundledManifest;
}

/**
 * Caches the published content and resolves to true if it differs from the active content. The
 * manifest is saved last, so a failure changes nothing, and the next call resumes the download.
 */
export async function downloadContent(download: Download): Promise<boolean> {
  const { services, api, activeManifest } = download;
  const { keyValueStore } = services;
  const bundledManifest = manifestSchema.parse(services.bundledContent.manifest);
  const installedManifest = await reconcileCache(services, bundledManifest);

  const manifest = await api.requestJson(
    { method: 'GET', path: '/content/manifest' },
    manifestSchema,
  );
  if (!isUpgrade(manifest, bundledManifest) || isUpgrade(installedManifest, manifest)) {
    if (installedManifest === bundledManifest) {
      // An interrupted download leaves packs that no cached manifest lists.
      await deleteUnusedPacks(keyValueStore, []);
    }
    return false;
  }

  await deleteUnusedPacks(keyValueStore, [activeManifest, installedManifest, manifest]);
  const changedEntries = listChangedPacks(manifest, bundledManifest);
  const missingEntries = await listUncachedPacks(keyValueStore, changedEntries);
  await downloadPacks(download, missingEntries);
  await saveManifest(keyValueStore, manifest);
  return missingEntries.length > 0 || isUpgrade(manifest, activeManifest);
}
