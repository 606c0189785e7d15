import { getStreak } from '@tawny/domain/progress';
import { SET_SIZE } from '@tawny/domain/training';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useProgress } from '../../hooks/progress/useProgress';
import { useNow } from '../../hooks/useNow';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';

function describeStreakEffect(streakDays: number, isActiveToday: boolean): string {
  if (isActiveToday) {
    return 'Today already counts for your streak. Stop whenever you like.';
  }
  return streakDays > 0
    ? `A set of ${SET_SIZE} takes your streak to ${streakDays + 1} days.`
    : `A set of ${SET_SIZE} starts a streak.`;
}

export function TrainingHero(): ReactNode {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const isLargeText = useIsLargeText();
  const { streakDays, isActiveToday } = getStreak(useProgress(), useNow());
  return (
    <View style={[styles.hero, { backgroundColor: colors.brandSoft }]}>
      {(isTablet || !isLargeText) && (
        <AnimatedLearnerOwl size={isTablet ? 180 : 88} mood="encouraging" />
      )}
      <View style={styles.texts}>
        <AppText variant={isTablet ? 'display' : 'heading'}>Make it stick</AppText>
        <AppText variant={isTablet ? 'body' : 'caption'} tone="textSecondary">
          {describeStreakEffect(streakDays, isActiveToday)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  texts: { flex: 1, gap: SPACE.xs },
});
