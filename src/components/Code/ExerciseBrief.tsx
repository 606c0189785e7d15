import type { Exercise } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme';
import { Glyph } from '../Glyph';
import { RichText } from '../RichText';

interface ExerciseBriefProps {
  exercise: Exercise;
  /** Leaves out the explanation, to make room for the keyboard or a result. */
  isCollapsed: boolean;
}

export function ExerciseBrief({ exercise, isCollapsed }: ExerciseBriefProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      {!isCollapsed && (
        <RichText variant="smallProse" text={exercise.explanation} style={styles.section} />
      )}
      <View style={[styles.section, styles.task, { backgroundColor: colors.brandSoft }]}>
        <Glyph name="flag" size={20} color={colors.brand} />
        <RichText variant="smallProse" text={exercise.task} style={styles.taskText} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  task: { flexDirection: 'row', gap: SPACE.sm },
  taskText: { flex: 1 },
});
