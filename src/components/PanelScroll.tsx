import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';

/** A scrolling part of a screen. Its indicator shows without a touch, to reveal clipped content. */
export function PanelScroll(scrollViewProps: ScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      persistentScrollbar
      // iOS has no persistent indicator.
      onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
      {...scrollViewProps}
    />
  );
}
