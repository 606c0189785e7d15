import { ADVENTURE_PACK, listLevels } from '@tawny/domain/studio';
import type { AdventurePack } from '@tawny/domain/studio';
import type { ReactNode } from 'react';

import { LevelWorkspace } from '../../components/Adventure/LevelWorkspace';
import { MissingContent } from '../../components/MissingContent';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePack } from '../../hooks/content/usePack';
import type { ScreenProps } from '../../navigation/types';

export function AdventureLevelScreen({
  route,
  navigation,
}: ScreenProps<'AdventureLevel'>): ReactNode {
  const packQuery = usePack(ADVENTURE_PACK);

  function renderLevel(pack: AdventurePack): ReactNode {
    const levels = listLevels(pack);
    const index = levels.findIndex(({ id }) => id === route.params.levelId);
    const level = levels[index];
    if (!level) return <MissingContent />;

    // Changing the parameter keeps the runner mounted, and so Python loaded.
    const nextLevel = levels[index + 1];
    const nextAction = nextLevel
      ? { label: 'Next', onPress: () => navigation.setParams({ levelId: nextLevel.id }) }
      : { label: 'Finish', onPress: () => navigation.goBack() };
    const subtitle = `Level ${index + 1} of ${levels.length}`;
    return <LevelWorkspace pack={pack} level={level} subtitle={subtitle} nextAction={nextAction} />;
  }

  return (
    <Screen>
      {!packQuery.isSuccess && <ScreenHeader title="Code adventure" />}
      <QueryBoundary query={packQuery}>{renderLevel}</QueryBoundary>
    </Screen>
  );
}
