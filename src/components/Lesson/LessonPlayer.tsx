import type { CoursePack, Lesson, LessonSummary } from '@tawny/domain/content';
import type { ReactNode } from 'react';

import { LessonPassedView } from './LessonPassedView';
import { LessonRetryView } from './LessonRetryView';
import { LessonSteps } from './LessonSteps';
import { PreviewEndView } from './PreviewEndView';
import { useLessonSession } from '../../hooks/lesson/useLessonSession';
import { countCorrectAnswers } from '../../utils/lesson/lessonSession';

export interface LessonPlayerProps {
  lesson: Lesson;
  summary: LessonSummary;
  pack: CoursePack;
  onClose: () => void;
  onOpenTrail: (courseId: string) => void;
}

export function LessonPlayer({
  lesson,
  summary,
  pack,
  onClose,
  onOpenTrail,
}: LessonPlayerProps): ReactNode {
  const { course } = summary;
  const controller = useLessonSession(lesson, course);
  const { session, outcome, restartLesson } = controller;
  if (!outcome) {
    return <LessonSteps controller={controller} summary={summary} pack={pack} onClose={onClose} />;
  }
  if (outcome.kind === 'preview') {
    return (
      <PreviewEndView
        takeaway={lesson.takeaway}
        summary={summary}
        onOpenTrail={() => onOpenTrail(course.id)}
        onClose={onClose}
      />
    );
  }
  const scoreProps = {
    result: outcome.result,
    correctCount: countCorrectAnswers(session),
    taskCount: session.answers.length,
  };
  return outcome.result.isPassed ? (
    <LessonPassedView
      {...scoreProps}
      takeaway={lesson.takeaway}
      course={course}
      onOpenTrail={onOpenTrail}
    />
  ) : (
    <LessonRetryView
      {...scoreProps}
      onRetry={restartLesson}
      onOpenTrail={() => onOpenTrail(course.id)}
    />
  );
}
