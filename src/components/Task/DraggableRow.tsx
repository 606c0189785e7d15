import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findNearestIndex } from '../../utils/task/rowLayout';
import { Glyph } from '../Glyph';

export const DRAG_HANDLE_WIDTH = 52;
const MOVE_TIMING = { duration: 180 };

interface DraggableRowProps {
  /** The row's index before the current drag. */
  index: number;
  top: number;
  /** The top that this row would have at each index. */
  dropTops: number[];
  isEnabled: boolean;
  onMeasure: (height: number) => void;
  onDrag: (targetIndex: number) => void;
  onDrop: (targetIndex: number) => void;
  children: ReactNode;
}

export function DraggableRow({
  index,
  top,
  dropTops,
  isEnabled,
  onMeasure,
  onDrag,
  onDrop,
  children,
}: DraggableRowProps): ReactNode {
  const dragTop = useSharedValue<number | null>(null);
  const targetIndex = useSharedValue(index);

  function finishDrag(dropIndex: number): void {
    onDrop(dropIndex);
    dragTop.set(null);
  }

  // With no minimum distance, the handle takes the touch before the scroll view can.
  const dragGesture = Gesture.Pan()
    .withTestId(`row-drag-${index}`)
    .minDistance(0)
    .onStart(() => targetIndex.set(index))
    .onUpdate(({ translationY }) => {
      const nextTop = clamp((dropTops[index] ?? 0) + translationY, 0, Math.max(...dropTops));
      const nextIndex = findNearestIndex(dropTops, nextTop);
      dragTop.set(nextTop);
      if (nextIndex !== targetIndex.get()) {
        targetIndex.set(nextIndex);
        scheduleOnRN(onDrag, nextIndex);
      }
    })
    .onEnd(() => scheduleOnRN(finishDrag, targetIndex.get()));

  const positionStyle = useAnimatedStyle(() => ({
    zIndex: dragTop.get() === null ? 0 : 1,
    transform: [{ translateY: dragTop.get() ?? withTiming(top, MOVE_TIMING) }],
  }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.height)}
      style={[styles.row, positionStyle]}
    >
      {children}
      {isEnabled && (
        <GestureDetector gesture={dragGesture}>
          <View aria-hidden style={styles.handle} testID="drag-handle">
            <Glyph name="reorder-two" />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
  handle: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: DRAG_HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
