import type { SortTask, TimelineTask } from '@tawny/domain/content';
import { stripInlineMarkup } from '@tawny/domain/text';
import { use, useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { OrderRow } from './OrderRow';
import { findOptionIcon } from './taskInputProps';
import type { TaskInputProps } from './taskInputProps';
import { TaskInstruction } from './TaskInstruction';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme';
import { swapOptions } from '../../utils/task/taskInput';
import { AppText } from '../AppText';
import { StepScrollContext } from '../Lesson/StepScroll';

/** The handle starts a drag at once, however fast the finger moves, and the row stays in its column. */
const DRAG_SETTINGS = {
  customHandle: true,
  dragActivationDelay: 0,
  dragActivationFailOffset: MIN_TOUCH_SIZE,
  activationAnimationDuration: 150,
  dropAnimationDuration: 200,
  enableActiveItemSnap: false,
  overDrag: 'vertical',
  activeItemScale: 1.02,
  activeItemShadowOpacity: 0.1,
  inactiveItemOpacity: 0.75,
  itemEntering: null,
  itemExiting: null,
} as const;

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
  const scrollRef = use(StepScrollContext);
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
        <Sortable.Grid
          {...DRAG_SETTINGS}
          data={order}
          rowGap={SPACE.sm}
          sortEnabled={!status}
          scrollableRef={scrollRef}
          onDragEnd={({ key, data }) => reportMove(key, data)}
          renderItem={({ item, index }) => (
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
