import type { Course } from '@tawny/domain/content';
import { getLessonStates } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';

const APPEARANCE_BY_STATE = {
  done: { glyph: 'checkmark-circle', tone: 'correct' },
  available: { glyph: 'play-circle', tone: 'brand' },
  locked: { glyph: 'ellipse-outline', tone: 'textSecondary' },
} as const;

interface CourseOutlineProps {
  course: Course;
}

/** The titles of a course's lessons, each marked with its state. */
export function CourseOutline({ course }: CourseOutlineProps): ReactNode {
  const { colors } = useTheme();
  const states = getLessonStates(useProgress(), course);
  return (
    <View style={[styles.outline, { borderTopColor: colors.border }]}>
      {states.map((state, index) => {
        const { glyph, tone } = APPEARANCE_BY_STATE[state];
        return (
          <View key={course.lessonIds[index]} style={styles.row}>
            <Glyph name={glyph} size={16} color={colors[tone]} />
            <AppText variant="caption" tone={tone} style={styles.title}>
              {course.lessonTitles[index]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { gap: SPACE.xs, marginTop: SPACE.md, paddingTop: SPACE.md, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});
