import { ADVENTURE_PACK, listLevels } from '@tawny/domain/studio';
import type { AdventurePack } from '@tawny/domain/studio';
import type { ReactNode } from 'react';

import { LevelCard } from '../../components/Adventure/LevelCard';
import { Grid } from '../../components/Grid';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { Section } from '../../components/Section';
import { usePack } from '../../hooks/content/usePack';
import { useProgress } from '../../hooks/progress/useProgress';
import { getExerciseState } from '../../utils/studio/exerciseState';

export function AdventureScreen(): ReactNode {
  const progress = useProgress();

  function renderChapters(pack: AdventurePack): ReactNode {
    const allLevels = listLevels(pack);
    return (
      <ScreenScroll>
        {pack.chapters.map(({ title, levels }) => (
          <Section key={title} title={title}>
            <Grid minColumnWidth={150} maxColumnCount={3}>
              {levels.map((level) => (
                <LevelCard
                  key={level.id}
                  level={level}
                  levelNumber={allLevels.indexOf(level) + 1}
                  state={getExerciseState(progress, allLevels, level.id)}
                />
              ))}
            </Grid>
          </Section>
        ))}
      </ScreenScroll>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Code adventure" subtitle="Guide your owl home with Python" />
      <QueryBoundary query={usePack(ADVENTURE_PACK)}>{renderChapters}</QueryBoundary>
    </Screen>
  );
}
