import type { LessonSummary } from '@tawny/domain/content';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalogue } from '../../context/ContentContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useOpenLesson } from '../../hooks/lesson/useOpenLesson';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Glyph } from '../Glyph';
import { IconTile } from '../IconTile';

interface LessonResultRowProps {
  lesson: LessonSummary;
}

export const LessonResultRow = memo(function LessonResultRow({
  lesson: { id, title, course, subject },
}: LessonResultRowProps): ReactNode {
  const { colors } = useTheme();
  const { icons } = useCatalogue();
  const openLesson = useOpenLesson();
  const isLargeText = useIsLargeText();
  return (
    <Card
      aria-label={`${title}, ${subject.name}, ${course.title}`}
      onPress={() => openLesson(id)}
      style={[styles.row, { borderColor: colors.border }]}
    >
      {!isLargeText && <IconTile icon={icons[course.icon]} tint={subject.tint} size={44} />}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {subject.name} · {course.title}
        </AppText>
      </View>
      <Glyph name="chevron-forward" size={18} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
  },
  texts: { flex: 1 },
});
