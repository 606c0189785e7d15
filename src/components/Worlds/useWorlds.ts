import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { WORLD_INDEX_PACK } from '@tawny/domain/worlds';
import type { World } from '@tawny/domain/worlds';

import { SCENE_RENDERERS } from './sceneRenderers';
import { useContent } from '../../context/ContentContext';
import { createPackQuery } from '../../hooks/content/usePack';

function selectSupportedWorlds({ worlds }: { worlds: World[] }): World[] {
  return worlds.filter(({ kind }) => Object.hasOwn(SCENE_RENDERERS, kind));
}

/** The worlds that this version of the app has a scene for. */
export function useWorlds(): UseQueryResult<World[]> {
  return useQuery({
    ...createPackQuery(useContent(), WORLD_INDEX_PACK),
    select: selectSupportedWorlds,
  });
}
