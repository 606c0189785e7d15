import type { FeedItem } from '@tawny/domain/hub';
import { useCallback, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import type { FlatList, ViewToken } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { FeedPage } from './FeedPage';
import type { FeedLayout } from '../../utils/hub/feedLayout';

/** In pages: the visible one and one on each side. */
const WINDOW_SIZE = 3;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

interface FeedListProps {
  items: FeedItem[];
  layout: FeedLayout;
  visibleIndex: number;
  onVisibleIndexChange: (index: number) => void;
}

export function FeedList({
  items,
  layout,
  visibleIndex,
  onVisibleIndexChange,
}: FeedListProps): ReactNode {
  const { pageHeight } = layout;
  const listRef = useRef<FlatList<FeedItem>>(null);
  const isMotionReduced = useReducedMotion();
  const [initialIndex] = useState(visibleIndex);
  const scrollOffset = useSharedValue(initialIndex * pageHeight);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );

  const handleViewableItems = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const [token] = viewableItems;
      // Two pages are viewable only in a rotation, when the list has grown and its pages have not.
      if (viewableItems.length === 1 && typeof token?.index === 'number') {
        onVisibleIndexChange(token.index);
      }
    },
    [onVisibleIndexChange],
  );
  /** The index after the last one wraps to the start. */
  const showIndex = useCallback(
    (index: number) =>
      listRef.current?.scrollToIndex({
        index: index % items.length,
        animated: !isMotionReduced && index < items.length,
      }),
    [isMotionReduced, items.length],
  );

  return (
    <Animated.FlatList
      ref={listRef}
      testID="feed-list"
      data={items}
      renderItem={({ item, index }) => (
        <FeedPage
          item={item}
          index={index}
          isVisible={index === visibleIndex}
          layout={layout}
          scrollOffset={scrollOffset}
          onShowIndex={showIndex}
        />
      )}
      getItemLayout={(_items, index) => ({ index, length: pageHeight, offset: index * pageHeight })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={WINDOW_SIZE}
      pagingEnabled
      showsVerticalScrollIndicator={false}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItems}
      onScroll={handleScroll}
    />
  );
}
