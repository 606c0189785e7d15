import { Children, isValidElement } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_GAP, useColumnCount } from '../hooks/layout/useColumnCount';

interface GridProps {
  /** At the default text size. Larger text gives fewer columns. */
  minColumnWidth: number;
  maxColumnCount?: number;
  /** Shares the parent's free height among the rows. */
  isStretched?: boolean;
  children: ReactNode;
}

/** Equal columns across a screen. Cells stay mounted when the column count changes. */
export function Grid({
  minColumnWidth,
  maxColumnCount = Infinity,
  isStretched = false,
  children,
}: GridProps): ReactNode {
  const columnCount = useColumnCount(minColumnWidth, maxColumnCount);
  // Rounded down to two decimals, so that a row never exceeds 100% and wraps.
  const cellPercentage = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={[styles.grid, isStretched && styles.stretched]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { width: `${cellPercentage}%` }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -COLUMN_GAP / 2 },
  stretched: { flexGrow: 1, alignContent: 'stretch' },
  cell: { padding: COLUMN_GAP / 2 },
});
