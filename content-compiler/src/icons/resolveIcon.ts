import { createRequire } from 'node:module';

import type { IconifyJSON } from '@iconify-json/fluent-emoji-flat';
import type { Icon } from '@tawny/domain/content';

import { findCloseMatches } from './findCloseMatches';
import { SourceError } from '../sources/SourceError';

const require = createRequire(import.meta.url);

const DEFAULT_ICON_SET = { prefix: '', packageName: '@iconify-json/fluent-emoji-flat' };
const ICON_SETS = [
  DEFAULT_ICON_SET,
  { prefix: 'game:', packageName: '@iconify-json/game-icons' },
  { prefix: 'health:', packageName: '@iconify-json/healthicons' },
];
const ICONIFY_DEFAULT_SIZE = 16;
const MATCH_COUNT_PER_SET = 4;

/** A set is megabytes of JSON, so it is loaded on first use. `require` caches it. */
function loadIconSet(packageName: string): IconifyJSON {
  return require(`${packageName}/icons.json`);
}

function findCloseIconNames(localName: string): string[] {
  return ICON_SETS.flatMap(({ prefix, packageName }) => {
    const names = Object.keys(loadIconSet(packageName).icons);
    return findCloseMatches(localName, names, MATCH_COUNT_PER_SET).map((match) => prefix + match);
  });
}

/** `game:` and `health:` icons are monochrome and drawn in `currentColor`. */
export function resolveIcon(name: string): Icon {
  const { prefix, packageName } =
    ICON_SETS.findLast((iconSet) => name.startsWith(iconSet.prefix)) ?? DEFAULT_ICON_SET;
  const localName = name.slice(prefix.length);
  const { icons, aliases, width, height } = loadIconSet(packageName);
  const icon = icons[aliases?.[localName]?.parent ?? localName];
  if (!icon?.body) {
    const closeMatches = findCloseIconNames(localName).join(', ');
    throw new SourceError(`unknown icon "${name}"; close matches: ${closeMatches}`);
  }
  return {
    body: icon.body,
    width: icon.width ?? width ?? ICONIFY_DEFAULT_SIZE,
    height: icon.height ?? height ?? ICONIFY_DEFAULT_SIZE,
  };
}
