import { StackActions, useNavigation } from '@react-navigation/native';
import type { LessonSummary } from '@tawny/domain/content';
import type { ReactNode } from 'react';

import { EndLayout } from './EndLayout';
import { MilestoneCard } from './MilestoneCard';
import { SecondaryActions } from './SecondaryActions';
import { StepFooter } from './StepFooter';
import { useCatalogue } from '../../context/ContentContext';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

interface PreviewEndViewProps {
  takeaway: string;
  summary: LessonSummary;
  onOpenTrail: () => void;
  onClose: () => void;
}

export function PreviewEndView({
  takeaway,
  summary,
  onOpenTrail,
  onClose,
}: PreviewEndViewProps): ReactNode {
  const navigation = useNavigation();
  const { icons } = useCatalogue();
  const { course, subject, index } = summary;

  function openPlacement(): void {
    navigation.dispatch(StackActions.replace('Placement', { courseId: course.id }));
  }

  return (
    <EndLayout
      mood="idle"
      title="Preview finished"
      message={takeaway}
      footer={
        <StepFooter label="Go to the trail" onPress={onOpenTrail}>
          <SecondaryActions
            actions={[
              { label: 'Placement test', onPress: openPlacement },
              { label: 'Close preview', onPress: onClose },
            ]}
          />
        </StepFooter>
      }
    >
      <MilestoneCard
        picture={<IconTile icon={icons[course.icon]} tint={subject.tint} />}
        overline={`Lesson ${index + 1} of ${course.lessonIds.length}`}
        title={course.title}
      >
        <AppText variant="caption" tone="textSecondary">
          Your progress hasn’t changed. Reach this lesson on the trail to earn its feathers.
        </AppText>
      </MilestoneCard>
    </EndLayout>
  );
}
