import { getGrowthStage, getLevelProgress, getTotals } from '@tawny/domain/progress';
import type { GrowthStage } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../context/LayoutContext';
import { useHeroOwlSize } from '../../hooks/layout/useHeroOwlSize';
import { useProgress } from '../../hooks/progress/useProgress';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';
import { ProgressBar } from '../ProgressBar';

const PHONE_OWL_SIZE = 168;

const GROWTH_STAGE_NAMES: Record<GrowthStage, string> = {
  chick: 'Chick',
  young: 'Young owl',
  adult: 'Adult owl',
  wise: 'Wise owl',
};

export function LevelSummary(): ReactNode {
  const { isTablet } = useLayout();
  const heroOwlSize = useHeroOwlSize();
  const owlSize = isTablet ? heroOwlSize : PHONE_OWL_SIZE;
  const { level, xpToNextLevel, fraction } = getLevelProgress(getTotals(useProgress()).xp);
  return (
    <View style={styles.summary}>
      <AnimatedLearnerOwl size={owlSize} mood="idle" />
      <AppText variant="heading" isCentered>
        {GROWTH_STAGE_NAMES[getGrowthStage(level)]} · Level&nbsp;{level}
      </AppText>
      <ProgressBar fraction={fraction} label="Progress to the next level" style={styles.bar} />
      <AppText variant="caption" tone="textSecondary">
        {xpToNextLevel} XP to level {level + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACE.xs },
  bar: { width: '80%', maxWidth: 320 },
});
