import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DraggableRow } from './DraggableRow';
import { SPACE } from '../../theme';
import { listRowTops, moveOption } from '../../utils/task/rowLayout';

const ROW_GAP = SPACE.sm;

interface DraggableListProps {
  order: string[];
  /** Positions the rows until they have been measured. */
  estimatedRowHeight: number;
  isEnabled: boolean;
  onDrop: (option: string, nextOrder: string[]) => void;
  renderRow: (option: string, index: number) => ReactNode;
}

/** During a drag the rows move by transform only, because reordering views would cancel the touch. */
export function DraggableList({
  order,
  estimatedRowHeight,
  isEnabled,
  onDrop,
  renderRow,
}: DraggableListProps): ReactNode {
  const [heightByOption, setHeightByOption] = useState(new Map<string, number>());
  const [dragOrder, setDragOrder] = useState<string[]>();

  function listTops(options: string[]): number[] {
    const heights = options.map((option) => heightByOption.get(option) ?? estimatedRowHeight);
    return listRowTops(heights, ROW_GAP);
  }

  const visibleOrder = dragOrder ?? order;
  const visibleTops = listTops(visibleOrder);
  return (
    <View style={{ height: Math.max(...visibleTops) - ROW_GAP }}>
      {order.map((option, index) => (
        <DraggableRow
          key={option}
          index={index}
          top={visibleTops[visibleOrder.indexOf(option)] ?? 0}
          dropTops={listTops(order.filter((candidate) => candidate !== option))}
          isEnabled={isEnabled}
          onMeasure={(height) =>
            setHeightByOption((heights) => new Map(heights).set(option, height))
          }
          onDrag={(targetIndex) => setDragOrder(moveOption(order, option, targetIndex))}
          onDrop={(targetIndex) => {
            setDragOrder(undefined);
            onDrop(option, moveOption(order, option, targetIndex));
          }}
        >
          {renderRow(option, visibleOrder.indexOf(option))}
        </DraggableRow>
      ))}
    </View>
  );
}
