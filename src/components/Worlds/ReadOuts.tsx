import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_FAMILY, SPACE } from '../../theme';
import { AppText } from '../AppText';

interface ReadOutsProps {
  /** Formatted values by label. */
  values: Record<string, string>;
}

export function ReadOuts({ values }: ReadOutsProps): ReactNode {
  return (
    <View style={styles.row}>
      {Object.entries(values).map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.cell}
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
  cell: { flexGrow: 1, flexBasis: 96 },
  value: { fontFamily: FONT_FAMILY.proseBold, fontVariant: ['tabular-nums'] },
});
