import type { Course } from '@tawny/domain/content';
import type { ReactNode } from 'react';

import { CourseFinishedCard } from './CourseFinishedCard';
import { EndLayout } from './EndLayout';
import { LevelCard } from './LevelCard';
import { MilestoneCard } from './MilestoneCard';
import { ResultTiles } from './ResultTiles';
import type { ScoredAttempt } from './ResultTiles';
import { StepFooter } from './StepFooter';
import { IconTile } from '../IconTile';
import { BADGE_DETAILS } from '../Profile/badgeDetails';

interface LessonPassedViewProps extends ScoredAttempt {
  takeaway: string;
  course: Course;
  onOpenTrail: (courseId: string) => void;
}

export function LessonPassedView({
  takeaway,
  course,
  onOpenTrail,
  ...attempt
}: LessonPassedViewProps): ReactNode {
  const { result } = attempt;
  const isFirstPass = result.xpEarned > 0;
  return (
    <EndLayout
      mood="celebrating"
      title="Lesson done"
      message={takeaway}
      footer={<StepFooter label="Back to the trail" onPress={() => onOpenTrail(course.id)} />}
    >
      <ResultTiles {...attempt} />
      {isFirstPass && result.isCourseComplete && (
        <CourseFinishedCard course={course} onOpenTrail={onOpenTrail} />
      )}
      {isFirstPass && <LevelCard result={result} />}
      {result.newBadges.map((badgeId) => (
        <MilestoneCard
          key={badgeId}
          picture={<IconTile icon={BADGE_DETAILS[badgeId].icon} tint="orange" />}
          overline="New badge"
          title={BADGE_DETAILS[badgeId].name}
        />
      ))}
    </EndLayout>
  );
}
