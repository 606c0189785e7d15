import { useIsFocused } from '@react-navigation/native';
import { createFeed, updateFeed } from '@tawny/domain/hub';
import type { FeedItem, HubPost } from '@tawny/domain/hub';
import { useEffect, useState } from 'react';

import { useStores } from '../../context/StoresContext';

interface Feed {
  items: FeedItem[];
  visibleIndex: number;
  setVisibleIndex: (index: number) => void;
}

/** The order is fixed on mount, so that marking a post as seen does not move it. */
export function useFeed(posts: HubPost[], topics: string[], firstPostIds?: string[]): Feed {
  const { feedHistory } = useStores();
  const isFocused = useIsFocused();
  const options = { topics, firstPostIds, seenPostIds: feedHistory.getState().seenPostIds };
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [feed, setFeed] = useState(() => ({ posts, items: createFeed(posts, options) }));
  if (feed.posts !== posts) {
    setFeed({ posts, items: updateFeed(feed.items, visibleIndex, posts, options) });
  }

  const visibleItem = feed.items[visibleIndex];
  useEffect(() => {
    if (isFocused && visibleItem && visibleItem.kind !== 'caughtUp') {
      feedHistory.updateState((state) =>
        state.seenPostIds.includes(visibleItem.id)
          ? state
          : { ...state, seenPostIds: [...state.seenPostIds, visibleItem.id] },
      );
    }
  }, [feedHistory, isFocused, visibleItem]);

  return { items: feed.items, visibleIndex, setVisibleIndex };
}
