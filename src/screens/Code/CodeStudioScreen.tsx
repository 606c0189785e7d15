import { STUDIO_PACK } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AdventureCard } from '../../components/Adventure/AdventureCard';
import { NewProjectPicker } from '../../components/Code/NewProjectPicker';
import { ProjectSection } from '../../components/Code/ProjectSection';
import { SheetButton } from '../../components/Code/SheetButton';
import { TrackCard } from '../../components/Code/TrackCard';
import { Grid } from '../../components/Grid';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { Section } from '../../components/Section';
import { usePack } from '../../hooks/content/usePack';

/** At the default text size. A narrower header has no room for the button's label. */
const LABELED_BUTTON_MIN_WIDTH = 380;

export function CodeStudioScreen(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= LABELED_BUTTON_MIN_WIDTH * fontScale;
  const packQuery = usePack(STUDIO_PACK);
  return (
    <Screen>
      <ScreenHeader
        title="Code studio"
        actions={
          packQuery.data && (
            <SheetButton glyph="add" label="New project" isLabelVisible={isWide}>
              {(closeSheet) => <NewProjectPicker pack={packQuery.data} onCreated={closeSheet} />}
            </SheetButton>
          )
        }
      />
      <QueryBoundary query={packQuery}>
        {(pack) => (
          <ScreenScroll>
            <AdventureCard />
            <Section title="Learn a language">
              <Grid minColumnWidth={150} maxColumnCount={3}>
                {pack.tracks.map((track) => (
                  <TrackCard key={track.language} track={track} icon={pack.icons[track.icon]} />
                ))}
              </Grid>
            </Section>
            <ProjectSection pack={pack} />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </Screen>
  );
}
