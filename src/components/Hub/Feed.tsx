import type { HubPost } from '@tawny/domain/hub';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeedList } from './FeedList';
import { useLayout } from '../../context/LayoutContext';
import { useFeed } from '../../hooks/hub/useFeed';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { calculateFeedLayout } from '../../utils/hub/feedLayout';

interface FeedProps {
  posts: HubPost[];
  topics: string[];
  firstPostIds: string[] | undefined;
}

export function Feed({ posts, topics, firstPostIds }: FeedProps): ReactNode {
  const { items, visibleIndex, setVisibleIndex } = useFeed(posts, topics, firstPostIds);
  const isLargeText = useIsLargeText();
  const [pageSize, setPageSize] = useState<LayoutRectangle>();
  const layout = useMemo(
    () => pageSize && calculateFeedLayout(pageSize.width, pageSize.height, isLargeText),
    [pageSize, isLargeText],
  );
  const insets = useSafeAreaInsets();
  // On a phone the tab bar already covers the bottom inset.
  const marginBottom = useLayout().isTablet ? insets.bottom : 0;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A screen that is hidden behind another can report a height of 0.
    if (nativeEvent.layout.height > 0) {
      setPageSize(nativeEvent.layout);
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
