import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { RADIUS, SPACE, WORLD_COLORS } from '../../theme';
import { AppText } from '../AppText';
import { GlyphButton } from '../GlyphButton';
import { LessonChips } from '../LessonChips';

interface DetailCardProps {
  title: string;
  subtitle?: string;
  body?: string;
  lessonId?: string;
  /** A picture before the title. */
  leading?: ReactNode;
  onClose?: () => void;
  children?: ReactNode;
}

export function DetailCard({
  title,
  subtitle,
  body,
  lessonId,
  leading,
  onClose,
  children,
}: DetailCardProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const subtitleText = subtitle !== undefined && (
    <AppText variant="caption" tone="textSecondary">
      {subtitle}
    </AppText>
  );
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {!isLargeText && subtitleText}
        </View>
        {onClose && (
          <GlyphButton
            glyph="close"
            label="Close details"
            color={colors.textSecondary}
            onPress={onClose}
          />
        )}
      </View>
      {isLargeText && subtitleText}
      {body !== undefined && <AppText variant="smallProse">{body}</AppText>}
      {children}
      {lessonId !== undefined && <LessonChips lessonIds={[lessonId]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingTop: SPACE.md,
    borderRadius: RADIUS.lg,
    backgroundColor: WORLD_COLORS.detailCard,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginRight: -SPACE.sm },
  titles: { flex: 1 },
});
