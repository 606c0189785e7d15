import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLessonToReview } from '../../hooks/training/useLessonToReview';
import { IconTile } from '../IconTile';
import { MilestoneCard } from '../Lesson/MilestoneCard';

export function ReviewInvitation(): ReactNode {
  const navigation = useNavigation();
  const lesson = useLessonToReview();
  if (!lesson) {
    return null;
  }
  return (
    <MilestoneCard
      picture={<IconTile icon={seedling} tint="green" />}
      overline="Keep it fresh"
      title={lesson.title}
      action={{
        label: 'Review',
        onPress: () => navigation.navigate('TrainingSession', { mode: 'review', subjectIds: [] }),
      }}
    />
  );
}
