import type { Course } from '@tawny/domain/content';
import { getCourseProgress } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCatalogue } from '../../context/ContentContext';
import { useTheme } from '../../context/ThemeContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { SPACE } from '../../theme';
import { formatLessonProgress } from '../../utils/text/formatLessonProgress';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { IconTile } from '../IconTile';
import { ProgressBar } from '../ProgressBar';

/** At the default text size. With less room the title wraps below the icon. */
const MIN_TITLE_WIDTH = 160;

interface CourseSummaryProps {
  course: Course;
}

export function CourseSummary({ course }: CourseSummaryProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const catalogue = useCatalogue();
  const progress = getCourseProgress(useProgress(), course);
  const totalMinutes = course.lessonMinutes.reduce((sum, minutes) => sum + minutes, 0);
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <IconTile
          icon={catalogue.icons[course.icon]}
          tint={catalogue.findSubject(course.subjectId)?.tint ?? 'orange'}
          size={56}
        />
        <View style={[styles.expanded, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant="overline" tone="brand">{`Level ${course.level}`}</AppText>
          <AppText variant="heading">{course.title}</AppText>
        </View>
      </View>
      <AppText tone="textSecondary" style={styles.expanded}>
        {course.goal}
      </AppText>
      {progress.doneCount > 0 && (
        <ProgressBar fraction={progress.doneCount / progress.lessonCount} label="Course progress" />
      )}
      <View style={styles.footer}>
        {progress.isComplete && <Glyph name="checkmark-circle" size={18} color={colors.correct} />}
        <AppText
          variant="smallLabel"
          tone={progress.isComplete ? 'correct' : 'text'}
          style={styles.expanded}
        >
          {formatLessonProgress(progress)}
        </AppText>
        <AppText variant="caption" tone="textSecondary">{`${totalMinutes} min in all`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, gap: SPACE.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  expanded: { flexGrow: 1, flexShrink: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
});
