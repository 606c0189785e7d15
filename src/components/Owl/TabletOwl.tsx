import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnimatedLearnerOwl } from './AnimatedLearnerOwl';
import { useIsPortraitTablet } from '../../hooks/layout/useIsPortraitTablet';
import type { OwlMood } from '../../utils/owl/moods';

const OWL_WINDOW_HEIGHT_FRACTION = 0.25;

interface TabletOwlProps {
  mood: OwlMood;
}

/** The owl above short content. Only a portrait tablet has the height for it. */
export function TabletOwl({ mood }: TabletOwlProps): ReactNode {
  const isPortraitTablet = useIsPortraitTablet();
  const size = Math.round(useWindowDimensions().height * OWL_WINDOW_HEIGHT_FRACTION);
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
