import { CATALOGUE_PACK, createCatalogue, manifestSchema } from '@tawny/domain/content';
import type { PackDescriptor } from '@tawny/domain/content';

import { isUpgrade, listChangedPacks } from './compareManifests';
import { readCachedManifest, readCachedPackText } from './contentCache';
import type { ContentServices } from './contentCache';
import { loadContent } from './loadContent';
import type { Content } from './loadContent';

/** Loads the downloaded content if it is newer than the bundled content. */
export async function loadLatestContent(services: ContentServices): Promise<Content> {
  const { bundledContent, keyValueStore } = services;
  const manifest = await readCachedManifest(keyValueStore);
  const bundledManifest = manifest && manifestSchema.parse(bundledContent.manifest);
  if (!bundledManifest || !isUpgrade(manifest, bundledManifest)) {
    return loadContent(bundledContent);
  }
  const cachedEntries = listChangedPacks(manifest, bundledManifest);

  /** The bundled version of a pack substitutes for a cached one that is corrupt or unreadable. */
  function readPack<Pack>({ id, schema }: PackDescriptor<Pack>): Promise<Pack> {
    const parsePack = (text: string): Pack => schema.parse(JSON.parse(text));
    const readBundledPack = (): Promise<Pack> => bundledContent.readPackText(id).then(parsePack);
    const entry = cachedEntries.find((cachedEntry) => cachedEntry.id === id);
    return entry
      ? readCachedPackText(services, entry).then(parsePack).catch(readBundledPack)
      : readBundledPack();
  }

  return { manifest, catalogue: createCatalogue(await readPack(CATALOGUE_PACK)), readPack };
}
