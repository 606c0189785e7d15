import { formatYear } from '@tawny/domain/timeMachine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeTravel } from './useTimeTravel';
import { useIsLargeText } from '../../../hooks/layout/useIsLargeText';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { WORLD_COLORS } from '../../../theme';
import { describeAge } from '../../../utils/timeMachine/describeAge';
import { AppText } from '../../AppText';

const YEAR_FONT_SIZE = 52;

interface YearDisplayProps {
  travel: TimeTravel;
  top: number;
  height: number;
  zoom: number;
}

export function YearDisplay({ travel, top, height, zoom }: YearDisplayProps): ReactNode {
  const year = useSampledValue(travel.readYear);
  // At a large text size the age would cover the landmarks, so `TimeControls` shows it.
  const isAgeVisible = !useIsLargeText();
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
      {isAgeVisible && (
        <AppText variant="label" style={styles.text}>
          {describeAge(year, travel.scale.maxYear)}
        </AppText>
      )}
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
