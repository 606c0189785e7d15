import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { FONT_FAMILY, SPACE } from '../../theme';
import { AppText } from '../AppText';

/** At the default text size. Three cells fit across a 360-point phone. */
const MIN_CELL_WIDTH = 103;

interface ReadoutsProps {
  /** Formatted values by label. */
  values: Record<string, string>;
}

export function Readouts({ values }: ReadoutsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {Object.entries(values).map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={
            isLargeText
              ? styles.fullWidthCell
              : { flexGrow: 1, flexBasis: MIN_CELL_WIDTH * fontScale }
          }
        >
          <AppText variant="overline" tone="textSecondary">
            {label}
          </AppText>
          <AppText variant="smallProse" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  fullWidthCell: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  value: { fontFamily: FONT_FAMILY.proseBold, fontVariant: ['tabular-nums'] },
});
