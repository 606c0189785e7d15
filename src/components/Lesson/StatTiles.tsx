import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Illustration } from '../Illustration';
import type { ResultStat } from './resultStats';

const STAGGER_DELAY_MS = 120;
const MIN_TILE_WIDTH = 84;

interface StatTilesProps {
  stats: ResultStat[];
}

export function StatTiles({ stats }: StatTilesProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {stats.map(({ icon, value, label }, index) => (
        <Animated.View
          key={label}
          entering={FadeInDown.delay((index + 1) * STAGGER_DELAY_MS)}
          style={{ flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale }}
        >
          <Card accessible role="group" aria-label={`${value} ${label}`} style={styles.tile}>
            <Illustration icon={icon} size={30} />
            <AppText variant="title">{value}</AppText>
            <AppText variant="caption" tone="textSecondary">
              {label}
            </AppText>
          </Card>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: { alignItems: 'center', paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md },
});
