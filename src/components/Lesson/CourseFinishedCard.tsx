import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import type { Course } from '@tawny/domain/content';
import { findNextCourse } from '@tawny/domain/progress';
import type { ReactNode } from 'react';

import { MilestoneCard } from './MilestoneCard';
import { useCatalogue } from '../../context/ContentContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { IconTile } from '../IconTile';

interface CourseFinishedCardProps {
  course: Course;
  onOpenTrail: (courseId: string) => void;
}

export function CourseFinishedCard({ course, onOpenTrail }: CourseFinishedCardProps): ReactNode {
  const nextCourse = findNextCourse(useCatalogue(), useProgress(), course);
  return (
    <MilestoneCard
      picture={<IconTile icon={trophy} tint="amber" />}
      overline="Course finished"
      title={nextCourse ? `Next: ${nextCourse.title}` : course.title}
      action={nextCourse && { label: 'Open', onPress: () => onOpenTrail(nextCourse.id) }}
    />
  );
}
