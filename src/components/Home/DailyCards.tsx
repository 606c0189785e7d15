import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HubTeaser } from './HubTeaser';
import { useDailyMoment } from '../../hooks/hub/useDailyMoment';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { SPACE } from '../../theme';
import { Grid } from '../Grid';
import { MomentCard } from '../Moment/MomentCard';
import { WorldOfTheDayCard } from '../Worlds/WorldOfTheDayCard';

/** The cards that change at local midnight. */
export function DailyCards(): ReactNode {
  const { data: moment } = useDailyMoment();
  const isRow = !useIsLargeText();
  return (
    <Grid minColumnWidth={330} maxColumnCount={2}>
      {moment && <MomentCard moment={moment} />}
      <View style={[styles.pair, isRow && styles.row]}>
        <View style={isRow && styles.half}>
          <WorldOfTheDayCard />
        </View>
        <View style={isRow && styles.half}>
          <HubTeaser />
        </View>
      </View>
    </Grid>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, gap: SPACE.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
