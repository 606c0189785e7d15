import { describeCoursePack } from '@tawny/domain/content';
import type { ReactNode } from 'react';

import { LessonPlayer } from './LessonPlayer';
import type { LessonPlayerProps } from './LessonPlayer';
import { usePack } from '../../hooks/content/usePack';
import { MissingContent } from '../MissingContent';
import { QueryBoundary } from '../QueryBoundary';
import { ScreenHeader } from '../ScreenHeader';

/** Reads the lesson's course pack, then plays the lesson. */
export function LessonLoader(props: Omit<LessonPlayerProps, 'lesson' | 'pack'>): ReactNode {
  const { summary } = props;
  const query = usePack(describeCoursePack(summary.course.id));
  return (
    <>
      {query.isError && <ScreenHeader title={summary.title} />}
      <QueryBoundary query={query}>
        {(pack) => {
          const lesson = pack.lessons.find(({ id }) => id === summary.id);
          return lesson ? (
            <LessonPlayer {...props} lesson={lesson} pack={pack} />
          ) : (
            <MissingContent />
          );
        }}
      </QueryBoundary>
    </>
  );
}
