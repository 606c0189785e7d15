import type { Course } from '@tawny/domain/content';
import { recommendCourse } from '@tawny/domain/placement';
import type { PlacementResult } from '@tawny/domain/placement';
import type { ReactNode } from 'react';

import { TrailPositionCard } from './TrailPositionCard';
import { useCatalogue } from '../../context/ContentContext';
import { formatCount } from '../../utils/text/formatCount';
import { IconTile } from '../IconTile';
import { EndLayout } from '../Lesson/EndLayout';
import { MilestoneCard } from '../Lesson/MilestoneCard';
import { StepFooter } from '../Lesson/StepFooter';

/** The ways out of the result, which differ during onboarding. */
export interface PlacementExits {
  finishLabel: string;
  onFinish: () => void;
  recommendationLabel: string;
  onOpenRecommendation: (courseId: string) => void;
}

interface PlacementResultViewProps {
  course: Course;
  result: PlacementResult;
  exits: PlacementExits;
}

function getTitle({ courseFit, skippedLessonCount }: PlacementResult): string {
  if (courseFit === 'tooEasy') {
    return 'You know this course';
  }
  return skippedLessonCount > 0 ? 'You’ve moved ahead' : 'Plenty to discover';
}

export function PlacementResultView({
  course,
  result,
  exits,
}: PlacementResultViewProps): ReactNode {
  const catalogue = useCatalogue();
  const recommendation = recommendCourse(catalogue, course, result);
  const { skippedLessonCount, courseFit } = result;
  return (
    <EndLayout
      mood={skippedLessonCount > 0 ? 'celebrating' : 'encouraging'}
      title={getTitle(result)}
      message={
        skippedLessonCount > 0
          ? `You skip ${formatCount(skippedLessonCount, 'lesson')}, and can go back at any time.`
          : 'The next lesson on your trail is the right place to start.'
      }
      footer={<StepFooter label={exits.finishLabel} onPress={exits.onFinish} />}
    >
      <TrailPositionCard course={course} />
      {recommendation && (
        <MilestoneCard
          picture={<IconTile icon={catalogue.icons[recommendation.icon]} tint="amber" />}
          overline={courseFit === 'tooEasy' ? 'A harder course' : 'An easier course'}
          title={recommendation.title}
          action={{
            label: exits.recommendationLabel,
            onPress: () => exits.onOpenRecommendation(recommendation.id),
          }}
        />
      )}
    </EndLayout>
  );
}
