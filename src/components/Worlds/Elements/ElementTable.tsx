import type { ChemicalElement, ElementColoring } from '@tawny/domain/elements';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ElementTile } from './ElementTile';
import { MIN_TOUCH_SIZE, SPACE } from '../../../theme';
import { ELEMENT_COLORS } from '../../../theme/labColors';
import type { StagePoint } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';
import { useCellDrag } from '../useCellDrag';

const COLUMN_COUNT = 18;
const PERIOD_COUNT = 7;
const ROW_COUNT = 9;
const TILE_ASPECT_RATIO = 1.15;
const TILE_FRACTION = 0.93;

interface ElementTableProps {
  elements: ChemicalElement[];
  coloring: ElementColoring;
  width: number;
  /** Shows thumb-sized tiles that scroll sideways. Otherwise the table fits, and a drag selects. */
  isEnlarged: boolean;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ElementTable({
  elements,
  coloring,
  width,
  isEnlarged,
  selectedIndex,
  onSelect,
}: ElementTableProps): ReactNode {
  const fittedWidth = (width - 2 * SPACE.sm) / COLUMN_COUNT;
  const columnWidth = isEnlarged
    ? Math.max(MIN_TOUCH_SIZE / TILE_FRACTION, 1.5 * fittedWidth)
    : fittedWidth;
  const rowHeight = isEnlarged ? columnWidth : columnWidth * TILE_ASPECT_RATIO;
  const getRowTop = (row: number): number => row * rowHeight + (row >= PERIOD_COUNT ? SPACE.sm : 0);
  const legend = coloring.colors.includes(null)
    ? [...coloring.legend, { label: 'no data', color: ELEMENT_COLORS.unknown }]
    : coloring.legend;

  function findElementIndex({ x, y }: StagePoint): number {
    return elements.findIndex(
      ({ row, column }) =>
        column === Math.floor(x / columnWidth) && y >= getRowTop(row) && y < getRowTop(row + 1),
    );
  }

  const { gesture, pressCell } = useCellDrag({
    findCellIndex: findElementIndex,
    onDragCell: isEnlarged ? undefined : (index) => onSelect(index),
    onPressCell: onSelect,
  });

  return (
    <View>
      <ScrollView horizontal scrollEnabled={isEnlarged} contentContainerStyle={styles.table}>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            role="radiogroup"
            aria-label="Elements"
            style={{ width: columnWidth * COLUMN_COUNT, height: getRowTop(ROW_COUNT) }}
          >
            {elements.map((element, index) => (
              <ElementTile
                key={element.symbol}
                element={element}
                color={coloring.colors[index]}
                left={element.column * columnWidth}
                top={getRowTop(element.row)}
                width={columnWidth * TILE_FRACTION}
                height={rowHeight * TILE_FRACTION}
                isSelected={index === selectedIndex}
                onSelect={pressCell}
              />
            ))}
          </View>
        </GestureDetector>
      </ScrollView>
      <View style={styles.legend}>
        {legend.map(({ label, color }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="caption" tone="textSecondary" style={styles.legendLabel}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { padding: SPACE.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  legendLabel: { fontSize: 12 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
