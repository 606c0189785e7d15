import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimatedLearnerOwl } from './AnimatedLearnerOwl';
import { useHeroOwlSize } from '../../hooks/layout/useHeroOwlSize';
import { useIsPortraitTablet } from '../../hooks/layout/useIsPortraitTablet';
import type { OwlMood } from '../../utils/owl/moods';

interface TabletOwlProps {
  mood: OwlMood;
}

/** The owl above short content. Only a portrait tablet has the height for it. */
export function TabletOwl({ mood }: TabletOwlProps): ReactNode {
  const isPortraitTablet = useIsPortraitTablet();
  const size = useHeroOwlSize();
  return (
    isPortraitTablet && (
      <View style={styles.owl}>
        <AnimatedLearnerOwl size={size} mood={mood} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  owl: { alignItems: 'center' },
});
