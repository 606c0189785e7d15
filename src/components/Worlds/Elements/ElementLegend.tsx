import type { ElementColoring } from '@tawny/domain/elements';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../theme';
import { ELEMENT_COLORS } from '../../../theme/labColors';
import { AppText } from '../../AppText';

interface ElementLegendProps {
  coloring: ElementColoring;
}

export function ElementLegend({ coloring }: ElementLegendProps): ReactNode {
  const legend = coloring.colors.includes(null)
    ? [...coloring.legend, { label: 'no data', color: ELEMENT_COLORS.unknown }]
    : coloring.legend;
  return (
    <View style={styles.legend}>
      {legend.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="caption" tone="textSecondary" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { fontSize: 12, lineHeight: 16 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
