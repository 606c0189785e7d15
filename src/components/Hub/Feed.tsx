import type { HubPost } from '@tawny/domain/hub';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeedList } from './FeedList';
import { useLayout } from '../../context/LayoutContext';
import { useFeed } from '../../hooks/hub/useFeed';
import { calculateFeedLayout } from '../../utils/hub/feedLayout';
import type { FeedLayout } from '../../utils/hub/feedLayout';

interface FeedProps {
  posts: HubPost[];
  topics: string[];
  firstPostIds: string[] | undefined;
}

export function Feed({ posts, topics, firstPostIds }: FeedProps): ReactNode {
  const { items, visibleIndex, setVisibleIndex } = useFeed(posts, topics, firstPostIds);
  const [layout, setLayout] = useState<FeedLayout>();
  const insets = useSafeAreaInsets();
  // On a phone the tab bar already covers the bottom inset.
  const marginBottom = useLayout().isTablet ? insets.bottom : 0;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is hidden behind another can report a height of 0.
    if (height > 0) {
      setLayout(calculateFeedLayout(width, height));
    }
  }

  return (
    <View testID="feed" style={[styles.feed, { marginBottom }]} onLayout={handleLayout}>
      {layout && (
        // Every offset changes with the page height, so the list restarts at the visible index.
        <FeedList
          key={layout.pageHeight}
          items={items}
          layout={layout}
          visibleIndex={visibleIndex}
          onVisibleIndexChange={setVisibleIndex}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
});
