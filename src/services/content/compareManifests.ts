import { PACK_FORMAT_VERSION } from '@tawny/domain/content';
import type { Manifest, PackEntry } from '@tawny/domain/content';

/** True if this app can read `manifest` and it is newer than `baseManifest`. */
export function isUpgrade(manifest: Manifest, baseManifest: Manifest): boolean {
  return (
    manifest.formatVersion === PACK_FORMAT_VERSION &&
    manifest.contentVersion > baseManifest.contentVersion
  );
}

export function listChangedPacks(manifest: Manifest, baseManifest: Manifest): PackEntry[] {
  const baseHashById = new Map(baseManifest.packs.map(({ id, hash }) => [id, hash]));
  return manifest.packs.filter(({ id, hash }) => hash !== baseHashById.get(id));
}
