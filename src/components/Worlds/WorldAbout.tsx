import type { ReactNode } from 'react';

import { useWorld } from '../../context/WorldContext';
import { AppText } from '../AppText';
import { LessonChips } from '../LessonChips';

export function WorldAbout(): ReactNode {
  const world = useWorld();
  return (
    <>
      <AppText variant="smallProse">{world.about}</AppText>
      <LessonChips lessonIds={world.lessonIds} />
      {world.credit !== undefined && (
        <AppText variant="caption" tone="textSecondary">
          {world.credit}
        </AppText>
      )}
    </>
  );
}
