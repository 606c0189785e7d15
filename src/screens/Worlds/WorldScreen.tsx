import type { World } from '@tawny/domain/worlds';
import type { ReactNode } from 'react';

import { MissingContent } from '../../components/MissingContent';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SCENE_RENDERERS } from '../../components/Worlds/sceneRenderers';
import { useWorlds } from '../../components/Worlds/useWorlds';
import { ThemeContext } from '../../context/ThemeContext';
import { WorldContext } from '../../context/WorldContext';
import type { ScreenProps } from '../../navigation/types';

export function WorldScreen({ route }: ScreenProps<'World'>): ReactNode {
  const query = useWorlds();

  function renderScene(worlds: World[]): ReactNode {
    const world = worlds.find(({ id }) => id === route.params.worldId);
    return world ? (
      <WorldContext key={world.id} value={world}>
        {SCENE_RENDERERS[world.kind]?.()}
      </WorldContext>
    ) : (
      <MissingContent />
    );
  }

  return (
    <ThemeContext value="dark">
      <Screen>
        {query.isError && <ScreenHeader title="Worlds" />}
        <QueryBoundary query={query}>{renderScene}</QueryBoundary>
      </Screen>
    </ThemeContext>
  );
}
