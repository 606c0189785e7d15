import { STUDIO_PACK } from '@tawny/domain/studio';
import type { StudioPack } from '@tawny/domain/studio';
import type { ReactNode } from 'react';

import { LessonWorkspace } from '../../components/Code/LessonWorkspace';
import { MissingContent } from '../../components/MissingContent';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePack } from '../../hooks/content/usePack';
import type { ScreenProps } from '../../navigation/types';

export function CodeLessonScreen({ route, navigation }: ScreenProps<'CodeLesson'>): ReactNode {
  const packQuery = usePack(STUDIO_PACK);
  const { lessonId } = route.params;

  function renderLesson({ tracks, database }: StudioPack): ReactNode {
    const track = tracks.find(({ lessons }) => lessons.some(({ id }) => id === lessonId));
    const lesson = track?.lessons.find(({ id }) => id === lessonId);
    if (!track || !lesson) return <MissingContent />;

    // Changing the parameter keeps the runner mounted, and so its runtime loaded.
    const nextLesson = track.lessons[track.lessons.indexOf(lesson) + 1];
    const nextAction = nextLesson
      ? { label: 'Next', onPress: () => navigation.setParams({ lessonId: nextLesson.id }) }
      : { label: 'Finish', onPress: () => navigation.goBack() };
    return (
      <LessonWorkspace track={track} lesson={lesson} database={database} nextAction={nextAction} />
    );
  }

  return (
    <Screen>
      {!packQuery.isSuccess && <ScreenHeader title="Code studio" />}
      <QueryBoundary query={packQuery}>{renderLesson}</QueryBoundary>
    </Screen>
  );
}
