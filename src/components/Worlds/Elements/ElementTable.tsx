import type { ChemicalElement, ElementColoring } from '@tawny/domain/elements';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ElementStrip } from './ElementStrip';
import { ElementTile } from './ElementTile';
import { useLabelScale } from '../../../hooks/worlds/useLabelScale';
import { MIN_TOUCH_SIZE, SPACE } from '../../../theme';
import type { StagePoint } from '../../../utils/worlds/stage';
import { GestureArea } from '../GestureArea';

const COLUMN_COUNT = 18;
const PERIOD_COUNT = 7;
const ROW_COUNT = 9;
const FITTED_ASPECT_RATIO = 1.15;
const MIN_ENLARGEMENT = 1.5;

interface ElementTableProps {
  elements: ChemicalElement[];
  coloring: ElementColoring;
  width: number;
  /** Shows large tiles that scroll sideways. Otherwise the table fits `width`. */
  isEnlarged: boolean;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/**
 * Where its tiles would be too small to press or to read, the table is an overview: one target
 * that selects by tap or drag, above a strip of full-size tiles.
 */
export function ElementTable({
  width,
  isEnlarged,
  ...selectionProps
}: ElementTableProps): ReactNode {
  const { elements, coloring, selectedIndex, onSelect } = selectionProps;
  const scrollRef = useRef<ScrollView>(null);
  const minColumnWidth = MIN_TOUCH_SIZE * useLabelScale();
  const fittedWidth = (width - 2 * SPACE.sm) / COLUMN_COUNT;
  const columnWidth = isEnlarged
    ? Math.max(minColumnWidth, MIN_ENLARGEMENT * fittedWidth)
    : fittedWidth;
  const rowHeight = isEnlarged ? columnWidth : columnWidth * FITTED_ASPECT_RATIO;
  const isOverview = columnWidth < minColumnWidth;
  const getRowTop = (row: number): number => row * rowHeight + (row >= PERIOD_COUNT ? SPACE.sm : 0);

  function selectElementAt({ x, y }: StagePoint): void {
    const index = elements.findIndex(
      ({ row, column }) =>
        column === Math.floor(x / columnWidth) && y >= getRowTop(row) && y < getRowTop(row + 1),
    );
    if (index >= 0) {
      onSelect(index);
    }
  }

  function scrollToSelection(contentWidth: number): void {
    const column = elements[selectedIndex]?.column ?? 0;
    scrollRef.current?.scrollTo({
      x: ((contentWidth - width) * column) / (COLUMN_COUNT - 1),
      animated: false,
    });
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        scrollEnabled={isEnlarged}
        onContentSizeChange={scrollToSelection}
        contentContainerStyle={styles.table}
      >
        <View>
          <View
            aria-hidden={isOverview}
            role="radiogroup"
            aria-label="Elements"
            style={{ width: columnWidth * COLUMN_COUNT, height: getRowTop(ROW_COUNT) }}
          >
            {elements.map((element, index) => (
              <View
                key={element.symbol}
                style={[
                  styles.cell,
                  { left: element.column * columnWidth, top: getRowTop(element.row) },
                  index === selectedIndex && styles.selectedCell,
                ]}
              >
                <ElementTile
                  element={element}
                  color={coloring.colors[index]}
                  width={columnWidth}
                  height={rowHeight}
                  isSelected={index === selectedIndex}
                  onSelect={isOverview ? undefined : onSelect}
                />
              </View>
            ))}
          </View>
          {isOverview && (
            <GestureArea
              label="The whole periodic table. Tap or drag to choose an element."
              onDrag={(_, position) => selectElementAt(position)}
              onTap={selectElementAt}
            />
          )}
        </View>
      </ScrollView>
      {isOverview && <ElementStrip {...selectionProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { padding: SPACE.sm },
  cell: { position: 'absolute' },
  selectedCell: { zIndex: 1, transform: [{ scale: 1.2 }] },
});
