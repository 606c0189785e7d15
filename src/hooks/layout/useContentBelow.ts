import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { SPACE } from '../../theme';

const SCROLL_EVENT_INTERVAL_MS = 16;
/** An overflow of up to this height hides only padding. */
const IGNORED_OVERFLOW = SPACE.lg;

interface ContentBelow {
  hasContentBelow: boolean;
  scrollProps: Required<
    Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'>
  >;
}

/** Tracks whether the scroll view that receives `scrollProps` has content below its viewport. */
export function useContentBelow(): ContentBelow {
  const metricsRef = useRef({ viewportHeight: Infinity, contentHeight: 0, offsetY: 0 });
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { viewportHeight, contentHeight, offsetY } = metricsRef.current;
    setHasContentBelow(contentHeight - offsetY - viewportHeight > IGNORED_OVERFLOW);
  }

  return {
    hasContentBelow,
    scrollProps: {
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offsetY: nativeEvent.contentOffset.y }),
    },
  };
}
