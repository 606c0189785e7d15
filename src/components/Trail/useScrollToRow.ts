import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

/** The part of the window's height that stays visible above the target row. */
const LEADING_SPACE_RATIO = 0.42;

interface RowScroller {
  scrollRef: RefObject<ScrollView | null>;
  handleRowLayout: (rowIndex: number, event: LayoutChangeEvent) => void;
}

/** Scrolls to the row at `targetIndex` on focus: at once the first time, and animated after that. */
export function useScrollToRow(targetIndex: number): RowScroller {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const [targetY, setTargetY] = useState<number>();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  useFocusEffect(
    useCallback(() => {
      if (targetY !== undefined) {
        const y = Math.max(0, targetY - height * LEADING_SPACE_RATIO);
        scrollRef.current?.scrollTo({ y, animated: hasScrolledRef.current && !isMotionReduced });
        hasScrolledRef.current = true;
      }
    }, [targetY, height, isMotionReduced]),
  );

  function handleRowLayout(rowIndex: number, event: LayoutChangeEvent): void {
    if (rowIndex === targetIndex) {
      setTargetY(event.nativeEvent.layout.y);
    }
  }

  return { scrollRef, handleRowLayout };
}
