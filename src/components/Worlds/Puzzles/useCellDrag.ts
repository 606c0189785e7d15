import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

import type { StagePoint } from '../../../utils/worlds/stage';

interface CellHandlers {
  /** Returns -1 outside every cell. */
  findCellIndex: (position: StagePoint) => number;
  /** Called when a drag crosses from one cell to another. Without it the gesture is disabled. */
  onDragCell?: (index: number, previousIndex: number) => void;
  onPressCell: (index: number) => void;
}

/** Tracks a drag across pressable cells. `pressCell` ignores a press from the touch that dragged. */
export function useCellDrag({ findCellIndex, onDragCell, onPressCell }: CellHandlers): {
  gesture: PanGesture;
  pressCell: (index: number) => void;
} {
  const [store] = useState(() => createStore(() => ({ index: -1, isDragging: false })));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(onDragCell !== undefined);
  gesture.onBegin((event) => store.setState({ index: findCellIndex(event), isDragging: false }));
  gesture.onUpdate((event) => {
    const index = findCellIndex(event);
    if (index >= 0 && index !== store.getState().index) {
      onDragCell?.(index, store.getState().index);
      store.setState({ index, isDragging: true });
    }
  });
  // A press from the same touch is delivered after the gesture has ended.
  gesture.onFinalize(() => setTimeout(() => store.setState({ isDragging: false })));

  function pressCell(index: number): void {
    if (!store.getState().isDragging) {
      onPressCell(index);
    }
  }

  return { gesture, pressCell };
}
