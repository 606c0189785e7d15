import { CATALOGUE_PACK, createCatalogue, manifestSchema } from '@tawny/domain/content';
import type { Catalogue, Manifest, PackDescriptor } from '@tawny/domain/content';

import type { BundledContent } from '../AppServices';

/** One consistent version of the content. */
export interface Content {
  manifest: Manifest;
  catalogue: Catalogue;
  readPack<Pack>(descriptor: PackDescriptor<Pack>): Promise<Pack>;
}

/** Parses the manifest and the catalogue pack. Every other pack is read when a screen needs it. */
export async function loadContent(bundledContent: BundledContent): Promise<Content> {
  async function readPack<Pack>({ id, schema }: PackDescriptor<Pack>): Promise<Pack> {
    return schema.parse(JSON.parse(await bundledContent.readPackText(id)));
  }

  return {
    manifest: manifestSchema.parse(bundledContent.manifest),
    catalogue: createCatalogue(await readPack(CATALOGUE_PACK)),
    readPack,
  };
}
