import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

import type { StagePoint } from '../../utils/worlds/stage';

interface CellDragAreaProps extends ViewProps {
  /** Returns -1 outside every cell. */
  findCellIndex: (position: StagePoint) => number;
  /** Called when a drag crosses from one cell to another. Without it the area leaves drags alone. */
  onDragCell?: (index: number, previousIndex: number) => void;
}

/** A view whose child cells stay pressable while a drag across them is tracked. */
export function CellDragArea({
  findCellIndex,
  onDragCell,
  ...viewProps
}: CellDragAreaProps): ReactNode {
  const [currentIndex] = useState(() => createStore(() => -1));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(onDragCell !== undefined);
  pan.onBegin((event) => currentIndex.setState(findCellIndex(event)));
  pan.onUpdate((event) => {
    const index = findCellIndex(event);
    if (index >= 0 && index !== currentIndex.getState()) {
      onDragCell?.(index, currentIndex.getState());
      currentIndex.setState(index);
    }
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
