import type { Table } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE, TEXT_VARIANTS } from '../../theme';
import { formatCount } from '../../utils/text/formatCount';
import { AppText } from '../AppText';

const MAX_VISIBLE_CELL_COUNT = 600;
const MAX_COLUMN_CHARACTER_COUNT = 28;
const MAX_CELL_LENGTH = 500;
/** The font's advance is 0.6 em. The rest keeps rounding from wrapping a cell. */
const CHARACTER_WIDTH = TEXT_VARIANTS.code.fontSize * 0.63;

interface ResultTableProps {
  table: Table;
}

export function ResultTable({ table: { columns, rows } }: ResultTableProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const visibleRows = rows.slice(0, Math.ceil(MAX_VISIBLE_CELL_COUNT / columns.length));
  const textRows = [columns, ...visibleRows].map((row) =>
    row.map((value) => value?.slice(0, MAX_CELL_LENGTH) ?? 'NULL'),
  );
  const columnWidths = columns.map((_name, columnIndex) => {
    const length = Math.max(...textRows.map((row) => row[columnIndex]?.length ?? 0));
    return Math.min(length, MAX_COLUMN_CHARACTER_COUNT) * CHARACTER_WIDTH * fontScale;
  });
  const rowCountText = formatCount(rows.length, 'row');

  return (
    <View style={styles.container}>
      <ScrollView horizontal tabIndex={0}>
        <View style={[styles.table, { backgroundColor: colors.card, borderColor: colors.track }]}>
          {textRows.map((row, rowIndex) => (
            <View
              key={rowIndex}
              accessible
              style={[
                styles.row,
                rowIndex === 0
                  ? { backgroundColor: colors.surface }
                  : { borderTopWidth: 1, borderColor: colors.border },
              ]}
            >
              {row.map((text, columnIndex) => (
                <AppText
                  key={columnIndex}
                  variant="code"
                  tone={rowIndex === 0 ? 'textSecondary' : 'text'}
                  style={{ width: columnWidths[columnIndex] }}
                >
                  {text}
                </AppText>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      <AppText variant="caption" tone="textSecondary">
        {visibleRows.length < rows.length
          ? `The first ${visibleRows.length} of ${rowCountText}`
          : rowCountText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs, paddingVertical: SPACE.xs },
  table: { borderWidth: 1, borderRadius: RADIUS.sm, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
});
