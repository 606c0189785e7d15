import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const SCROLL_EVENT_INTERVAL_MS = 16;
/** Absorbs the rounding of layout sizes to physical pixels. */
const OVERFLOW_EPSILON = 2;
/** Less than a whole viewport, so that a line that was cut off is shown in full. */
const PAGE_FRACTION = 0.75;

interface ContentBelow {
  hasContentBelow: boolean;
  /** The scroll offset of the next page of content. */
  getNextOffsetY: () => number;
  scrollProps: Required<
    Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'>
  >;
}

/** Tracks whether the scroll view that receives `scrollProps` has content below its viewport. */
export function useContentBelow(bottomPadding = 0): ContentBelow {
  const metricsRef = useRef({ viewportHeight: Infinity, contentHeight: 0, offsetY: 0 });
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { viewportHeight, contentHeight, offsetY } = metricsRef.current;
    setHasContentBelow(contentHeight - offsetY - viewportHeight > bottomPadding + OVERFLOW_EPSILON);
  }

  function getNextOffsetY(): number {
    const { viewportHeight, contentHeight, offsetY } = metricsRef.current;
    return Math.min(offsetY + viewportHeight * PAGE_FRACTION, contentHeight - viewportHeight);
  }

  return {
    hasContentBelow,
    getNextOffsetY,
    scrollProps: {
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offsetY: nativeEvent.contentOffset.y }),
    },
  };
}
