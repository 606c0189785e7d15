import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface PanelScrollProps extends ScrollViewProps {
  /** Scrolls to the end whenever the content's size changes. */
  isAnchoredToEnd?: boolean;
}

/** A scrolling part of a screen. Its indicator shows without a touch, to reveal clipped content. */
export function PanelScroll({
  isAnchoredToEnd = false,
  ...scrollViewProps
}: PanelScrollProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  function revealContent(): void {
    // iOS has no persistent indicator.
    scrollRef.current?.flashScrollIndicators();
    if (isAnchoredToEnd) {
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      persistentScrollbar
      onContentSizeChange={revealContent}
      {...scrollViewProps}
    />
  );
}
