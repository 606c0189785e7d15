import type { Icon, IconTable } from '@tawny/domain/content';
import { type Scene, SCENE_HEIGHT, SCENE_WIDTH } from '@tawny/domain/hub';
import { createRandom, hashText } from '@tawny/domain/random';

import { type BackdropName, BACKDROPS, getIconColor, isBackdropName } from './backdrops';
import { resolveIcon } from '../icons';
import { drawSpaceSubject } from './space/drawSpaceSubject';
import { SourceError } from '../sources/SourceError';
import { textSchema } from '../sources/sourceSchemas';

/** Entries share a backdrop's variants, which bounds the bytes that backdrops add to the packs. */
const BACKDROP_VARIANT_COUNT = 5;
const MAX_ICON_COUNT = 3;

export const wordsSchema = textSchema.transform((text) => text.toLowerCase().split(/[\s,]+/));

export interface CompiledScene {
  scene: Scene;
  artwork: IconTable;
}

function createLayer(body: string): Icon {
  return { body, width: SCENE_WIDTH, height: SCENE_HEIGHT };
}

function compileBackdrop(name: BackdropName, entryId: string): CompiledScene {
  const layerId = `${name}/${hashText(entryId) % BACKDROP_VARIANT_COUNT}`;
  return {
    scene: { layers: [layerId], icons: [], iconColor: getIconColor(name) },
    artwork: { [layerId]: createLayer(BACKDROPS[name](createRandom(hashText(layerId)))) },
  };
}

/** `words` is a backdrop, then its icons. Throws a `SourceError`. */
export function compileIconScene([name = '', ...icons]: string[], entryId: string): CompiledScene {
  if (!isBackdropName(name)) {
    throw new SourceError(
      `expected one of ${Object.keys(BACKDROPS).join(', ')} first, received "${name}"`,
    );
  }
  if (icons.length === 0 || icons.length > MAX_ICON_COUNT) {
    throw new SourceError(
      `expected 1 to ${MAX_ICON_COUNT} icons after the backdrop, received ${icons.length}`,
    );
  }
  const { scene, artwork } = compileBackdrop(name, entryId);
  return {
    scene: { ...scene, icons },
    artwork: { ...artwork, ...Object.fromEntries(icons.map((icon) => [icon, resolveIcon(icon)])) },
  };
}

export function compileSpaceScene(words: string[], entryId: string): CompiledScene {
  const { scene, artwork } = compileBackdrop('space', entryId);
  const layerId = `subject/${entryId}`;
  const layer = createLayer(drawSpaceSubject(words, createRandom(hashText(entryId))));
  return {
    scene: { ...scene, layers: [...scene.layers, layerId] },
    artwork: { ...artwork, [layerId]: layer },
  };
}
