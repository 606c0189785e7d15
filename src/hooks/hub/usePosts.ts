import type { UseQueryResult } from '@tanstack/react-query';
import { POST_SCHEDULE, readPublishedEntries } from '@tawny/domain/hub';
import type { HubPost } from '@tawny/domain/hub';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useScheduleQuery } from './useScheduleQuery';
import { useStores } from '../../context/StoresContext';

interface Posts {
  /** The published posts, once `query` has loaded them, and the learner's generated posts. */
  posts: HubPost[];
  query: UseQueryResult<HubPost[]>;
}

/** A like or a save leaves `posts` unchanged, so it renders no list again. */
export function usePosts(): Posts {
  const { collection, topicRequests } = useStores();
  const query = useScheduleQuery('publishedPosts', (source, today) =>
    readPublishedEntries(source, POST_SCHEDULE, today),
  );
  const requestedPosts = useStore(
    topicRequests,
    useShallow(({ requests }) => requests.flatMap(({ posts }) => posts)),
  );
  const syncedPosts = useStore(
    collection,
    useShallow(({ postInteraction }) =>
      Object.values(postInteraction)
        .flatMap(({ post }) => (post ? [post] : []))
        .filter((post) => !requestedPosts.some(({ id }) => id === post.id)),
    ),
  );
  const posts = useMemo(
    () => [...requestedPosts, ...syncedPosts, ...(query.data ?? [])],
    [requestedPosts, syncedPosts, query.data],
  );
  return { posts, query };
}
