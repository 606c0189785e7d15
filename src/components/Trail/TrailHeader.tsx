import type { Course } from '@tawny/domain/content';
import { getCourseProgress } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayout } from '../../context/LayoutContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { MAX_BAR_FONT_SCALE, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { PlacementButton } from '../Placement/PlacementButton';
import { ScreenHeader } from '../ScreenHeader';

/** At the default text size. Below it the placement button would truncate the course title. */
const MIN_SINGLE_ROW_WIDTH = 390;

interface TrailHeaderProps {
  course: Course;
}

export function TrailHeader({ course }: TrailHeaderProps): ReactNode {
  const { contentWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { doneCount, lessonCount, isComplete } = getCourseProgress(useProgress(), course);
  const subtitle = `Level ${course.level} · ${doneCount} of ${lessonCount} done`;
  const placementButton = !isComplete && <PlacementButton courseId={course.id} />;
  if (isComplete || contentWidth >= MIN_SINGLE_ROW_WIDTH * fontScale) {
    return <ScreenHeader title={course.title} subtitle={subtitle} actions={placementButton} />;
  }
  return (
    <ScreenHeader title={course.title}>
      <View style={styles.row}>
        <AppText
          variant="caption"
          tone="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
        {placementButton}
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
  subtitle: { flex: 1 },
});
