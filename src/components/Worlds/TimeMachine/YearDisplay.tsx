import { countYearsBetween, formatYear } from '@tawny/domain/timeMachine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeTravel } from './useTimeTravel';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { MAX_BAR_FONT_SCALE, WORLD_COLORS } from '../../../theme';
import { AppText } from '../../AppText';

const YEAR_FONT_SIZE = 52;

function describeAge(yearCount: number): string {
  return ['This year', 'Last year'][yearCount] ?? `${yearCount} years ago`;
}

interface YearDisplayProps {
  travel: TimeTravel;
  top: number;
  height: number;
  zoom: number;
}

export function YearDisplay({ travel, top, height, zoom }: YearDisplayProps): ReactNode {
  const year = useSampledValue(travel.readYear);
  const fontSize = YEAR_FONT_SIZE * zoom;
  return (
    <View style={[styles.display, { top, minHeight: Math.max(height, 0) }]}>
      <AppText
        role="heading"
        variant="display"
        allowFontScaling={false}
        style={[styles.text, { fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {formatYear(year)}
      </AppText>
      <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
        {describeAge(countYearsBetween(year, travel.scale.maxYear))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { color: WORLD_COLORS.onCover, fontVariant: ['tabular-nums'] },
});
