import { Children } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme';

interface ColumnsProps {
  isSideBySide: boolean;
  /** The vertical alignment of columns that are side by side. */
  alignItems?: 'center' | 'flex-end';
  children: ReactNode;
}

/** Stacks its children, or gives each an equal column. They stay mounted when that changes. */
export function Columns({
  isSideBySide,
  alignItems = 'center',
  children,
}: ColumnsProps): ReactNode {
  return (
    <View style={isSideBySide ? [styles.row, { alignItems }] : styles.stack}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.stack, isSideBySide && styles.column]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.lg },
  row: { flexDirection: 'row', gap: SPACE.xl },
  column: { flex: 1 },
});
