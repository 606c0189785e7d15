import { getStreakDays, isActiveOnDate } from '@tawny/domain/progress';
import { SET_SIZE } from '@tawny/domain/training';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';
import { useHeroOwlSize } from '../../hooks/layout/useHeroOwlSize';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useIsPortraitTablet } from '../../hooks/layout/useIsPortraitTablet';
import { useProgress } from '../../hooks/progress/useProgress';
import { useNow } from '../../hooks/useNow';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';

const PHONE_OWL_SIZE = 88;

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
  const heroOwlSize = useHeroOwlSize();
  const isLargeText = useIsLargeText();
  const progress = useProgress();
  const now = useNow();
  const isStacked = useIsPortraitTablet();
  const owlSize = isTablet ? heroOwlSize : PHONE_OWL_SIZE;
  return (
    <View
      style={[
        styles.hero,
        isTablet && styles.growingHero,
        isStacked && styles.stackedHero,
        { backgroundColor: colors.brandSoft },
      ]}
    >
      {(isTablet || !isLargeText) && <AnimatedLearnerOwl size={owlSize} mood="encouraging" />}
      <View style={styles.texts}>
        <AppText variant={isTablet ? 'display' : 'heading'} isCentered={isStacked}>
          Make it stick
        </AppText>
        <AppText
          variant={isTablet ? 'body' : 'caption'}
          tone="textSecondary"
          isCentered={isStacked}
        >
          {describeStreakEffect(getStreakDays(progress, now), isActiveOnDate(progress, now))}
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
  growingHero: { flexGrow: 1 },
  stackedHero: { flexDirection: 'column', justifyContent: 'center', paddingBottom: SPACE.xl },
  texts: { flexShrink: 1, gap: SPACE.xs },
});
