import type { ReactNode } from 'react';

import { MissingContent } from '../../components/MissingContent';
import { PlacementFlow } from '../../components/Placement/PlacementFlow';
import type { PlacementExits } from '../../components/Placement/PlacementResultView';
import { Screen } from '../../components/Screen';
import { useCatalogue } from '../../context/ContentContext';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';

export function PlacementScreen({ route, navigation }: ScreenProps<'Placement'>): ReactNode {
  const course = useCatalogue().findCourse(route.params.courseId);
  const isOnboarded = useSetting('isOnboarded');
  const selectedSubjectIds = useSetting('selectedSubjectIds');
  const updateSettings = useUpdateSettings();
  if (!course) {
    return <MissingContent />;
  }

  const trailExits: PlacementExits = {
    finishLabel: 'Go to the trail',
    onFinish: () => navigation.popTo('Trail', { courseId: course.id }),
    recommendationLabel: 'Open',
    onOpenRecommendation: (courseId) => navigation.popTo('Trail', { courseId }),
  };
  const onboardingExits: PlacementExits = {
    finishLabel: 'Start learning',
    onFinish: () =>
      updateSettings({
        isOnboarded: true,
        selectedSubjectIds: [...new Set([...selectedSubjectIds, course.subjectId])],
      }),
    recommendationLabel: 'Test me',
    onOpenRecommendation: (courseId) => navigation.setParams({ courseId }),
  };
  return (
    <Screen>
      <PlacementFlow
        key={course.id}
        course={course}
        exits={isOnboarded ? trailExits : onboardingExits}
      />
    </Screen>
  );
}
