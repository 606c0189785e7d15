import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeMeasurement } from './useTrials';
import type { Measurement } from './useTrials';
import { useIsLargeText } from '../../../hooks/layout/useIsLargeText';
import { FONT_FAMILY, RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import { AppText } from '../../AppText';
import type { TextTone } from '../../AppText';

const MAX_ROW_COUNT = 8;

interface ResultsTableProps {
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

function formatRunLines({ trialNumber, readouts }: Measurement): string {
  const lines = Object.entries(readouts).map(([label, value]) => `${label}: ${value}`);
  return [`Run ${trialNumber}`, ...lines].join('\n');
}

/** With large text the columns do not fit, so each read-out has its own line. */
export function ResultsTable({ measurements }: ResultsTableProps): ReactNode {
  const isLargeText = useIsLargeText();
  const [latestMeasurement] = measurements;
  if (!latestMeasurement) {
    return null;
  }
  return (
    <View style={[styles.table, isLargeText && styles.runList]}>
      {!isLargeText && (
        <View aria-hidden style={styles.row}>
          {renderCells(Object.keys(latestMeasurement.readouts), 'textSecondary')}
        </View>
      )}
      {measurements.slice(0, MAX_ROW_COUNT).map((measurement) => {
        const description = describeMeasurement(measurement);
        const cells = isLargeText
          ? [formatRunLines(measurement)]
          : Object.values(measurement.readouts);
        return (
          <View
            key={measurement.trialNumber}
            accessible
            role="group"
            aria-label={description}
            style={styles.row}
          >
            {renderCells(cells, measurement === latestMeasurement ? 'brand' : 'text')}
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
  runList: { gap: SPACE.xl },
  row: { flexDirection: 'row' },
  cell: { flex: 1, fontFamily: FONT_FAMILY.proseBold, fontVariant: ['tabular-nums'] },
  number: { textAlign: 'right' },
});
