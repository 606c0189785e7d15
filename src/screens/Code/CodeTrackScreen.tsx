import { STUDIO_PACK } from '@tawny/domain/studio';
import type { StudioPack } from '@tawny/domain/studio';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ExampleChips } from '../../components/Code/ExampleChips';
import { ExerciseBadge } from '../../components/Code/ExerciseBadge';
import { ListCard } from '../../components/Code/ListCard';
import { SignInNotice } from '../../components/Code/SignInNotice';
import { Grid } from '../../components/Grid';
import { MissingContent } from '../../components/MissingContent';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { Section } from '../../components/Section';
import { usePack } from '../../hooks/content/usePack';
import { useProgress } from '../../hooks/progress/useProgress';
import type { ScreenProps } from '../../navigation/types';
import { CAPTION_BY_STATE, getExerciseState } from '../../utils/studio/exerciseState';

export function CodeTrackScreen({ route, navigation }: ScreenProps<'CodeTrack'>): ReactNode {
  const packQuery = usePack(STUDIO_PACK);
  const progress = useProgress();

  function renderTrack({ tracks }: StudioPack): ReactNode {
    const track = tracks.find(({ language }) => language === route.params.language);
    if (!track) return <MissingContent />;
    return (
      <>
        <ScreenHeader title={track.name} />
        <SignInNotice language={track.language} />
        <ScreenScroll>
          <AppText tone="textSecondary">{track.description}</AppText>
          <Section title="Start a project">
            <ExampleChips track={track} />
          </Section>
          <Section title="Lessons">
            <Grid minColumnWidth={400} maxColumnCount={2}>
              {track.lessons.map(({ id, title }, index) => {
                const state = getExerciseState(progress, track.lessons, id);
                return (
                  <ListCard
                    key={id}
                    leading={<ExerciseBadge exerciseNumber={index + 1} state={state} />}
                    title={title}
                    caption={CAPTION_BY_STATE[state]}
                    onPress={() => navigation.navigate('CodeLesson', { lessonId: id })}
                  />
                );
              })}
            </Grid>
          </Section>
        </ScreenScroll>
      </>
    );
  }

  return (
    <Screen>
      {!packQuery.isSuccess && <ScreenHeader title="Code studio" />}
      <QueryBoundary query={packQuery}>{renderTrack}</QueryBoundary>
    </Screen>
  );
}
