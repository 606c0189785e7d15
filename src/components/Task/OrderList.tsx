import type { SortTask, TimelineTask } from '@tawny/domain/content';
import { stripInlineMarkup } from '@tawny/domain/text';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { DraggableList } from './DraggableList';
import { MIN_ORDER_ROW_HEIGHT, OrderRow } from './OrderRow';
import { findOptionIcon } from './taskInputProps';
import type { TaskInputProps } from './taskInputProps';
import { TaskInstruction } from './TaskInstruction';
import { SPACE } from '../../theme';
import { swapOptions } from '../../utils/task/taskInput';
import { AppText } from '../AppText';

interface OrderListProps extends TaskInputProps<SortTask | TimelineTask, string[]> {
  endLabels: readonly [string, string] | undefined;
  detailByOption?: Record<string, string>;
  /** Drawn behind the rows. */
  background?: ReactNode;
  renderMarker: (index: number) => ReactNode;
}

/** A list that is reordered by dragging a handle, by tapping two rows, or by accessibility actions. */
export function OrderList({
  task,
  icons,
  value: order,
  status,
  statusByItem,
  onChange,
  endLabels,
  detailByOption,
  background,
  renderMarker,
}: OrderListProps): ReactNode {
  const [selectedOption, setSelectedOption] = useState<string>();

  function reportMove(option: string, nextOrder: string[]): void {
    setSelectedOption(undefined);
    onChange(nextOrder);
    AccessibilityInfo.announceForAccessibility(
      `${stripInlineMarkup(option)} moved to position ${nextOrder.indexOf(option) + 1} of ${nextOrder.length}`,
    );
  }

  function swapWithRow(option: string, targetIndex: number): void {
    reportMove(option, swapOptions(order, option, order[targetIndex] ?? option));
  }

  function handleRowPress(option: string, index: number): void {
    if (selectedOption === undefined) {
      setSelectedOption(option);
    } else if (selectedOption === option) {
      setSelectedOption(undefined);
    } else {
      swapWithRow(selectedOption, index);
    }
  }

  return (
    <View style={styles.list}>
      {endLabels && (
        <AppText variant="overline" tone="textSecondary">
          {endLabels[0]}
        </AppText>
      )}
      <View>
        {background}
        <DraggableList
          order={order}
          estimatedRowHeight={MIN_ORDER_ROW_HEIGHT}
          isEnabled={!status}
          onDrop={reportMove}
          renderRow={(item, index) => (
            <OrderRow
              text={item}
              detail={detailByOption?.[item]}
              icon={findOptionIcon(task, icons, item)}
              index={index}
              rowCount={order.length}
              marker={renderMarker(index)}
              isSelected={!status && item === selectedOption}
              status={statusByItem.get(item)}
              onPress={() => handleRowPress(item, index)}
              onMove={(targetIndex) => swapWithRow(item, targetIndex)}
            />
          )}
        />
      </View>
      {endLabels && (
        <AppText variant="overline" tone="textSecondary">
          {endLabels[1]}
        </AppText>
      )}
      {!status && (
        <TaskInstruction
          text={
            selectedOption === undefined
              ? 'Drag by the handle, or tap two to swap them'
              : 'Now tap the one to swap it with'
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
});
