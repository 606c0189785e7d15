import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Measurement } from './useTrials';
import { useIsLargeText } from '../../../hooks/layout/useIsLargeText';
import { FONT_FAMILY, RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import { AppText } from '../../AppText';
import type { TextTone } from '../../AppText';

const MAX_ROW_COUNT = 8;

interface ResultsTableProps {
  labels: string[];
  measurements: Measurement[];
}

function renderCells(cells: string[], tone: TextTone): ReactNode {
  return cells.map((text, index) => (
    <AppText
      key={index}
      variant="caption"
      tone={tone}
      style={[styles.cell, index > 0 && styles.number]}
    >
      {text}
    </AppText>
  ));
}

/** With large text the columns do not fit, so each run is one paragraph. */
export function ResultsTable({ labels, measurements }: ResultsTableProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (measurements.length === 0) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.table}>
      {!isLargeText && (
        <View aria-hidden style={styles.row}>
          {renderCells(labels, 'textSecondary')}
        </View>
      )}
      {measurements.slice(0, MAX_ROW_COUNT).map(({ trialNumber, cells }, rowIndex) => {
        const description = `Run ${trialNumber}: ${cells.map((text, index) => `${labels[index]} ${text}`).join(', ')}`;
        return (
          <View
            key={trialNumber}
            accessible
            role="group"
            aria-label={description}
            style={styles.row}
          >
            {renderCells(isLargeText ? [description] : cells, rowIndex === 0 ? 'brand' : 'text')}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: WORLD_COLORS.detailCard,
  },
  row: { flexDirection: 'row' },
  cell: { flex: 1, fontFamily: FONT_FAMILY.proseBold, fontVariant: ['tabular-nums'] },
  number: { textAlign: 'right' },
});
