import { groupItems } from './groupItems';
import type { HubPost } from './postSchema';

/** Separates the unseen posts from the older ones. No post id contains a colon. */
export const CAUGHT_UP_ITEM = { id: ':caught-up', kind: 'caughtUp' } as const;

export type FeedItem = HubPost | typeof CAUGHT_UP_ITEM;

/** No `topics` selects every post. */
function filterByTopics(posts: HubPost[], topics: string[]): HubPost[] {
  return topics.length === 0
    ? posts
    : posts.filter((post) => post.topics.some((topic) => topics.includes(topic)));
}

function compareNewestFirst(left: HubPost, right: HubPost): number {
  return (
    Number(left.publishedAt < right.publishedAt) - Number(left.publishedAt > right.publishedAt)
  );
}

function sortSeriesParts(posts: HubPost[]): HubPost[] {
  return [...posts].sort(
    (left, right) => (left.series?.partNumber ?? 0) - (right.series?.partNumber ?? 0),
  );
}

/** A series is one group, and every other post is a group of its own. */
function getGroupId({ id, seriesId }: HubPost): string {
  return seriesId ?? id;
}

/** Takes the newest group from each topic in round-robin order. */
function interleaveTopics(posts: HubPost[]): HubPost[] {
  const postsByTopic = groupItems(
    [...posts].sort(compareNewestFirst),
    ({ topics }) => topics[0] ?? '',
  );
  const rounds: HubPost[][] = [];
  for (const topicPosts of postsByTopic.values()) {
    [...groupItems(topicPosts, getGroupId).values()].forEach((group, roundIndex) => {
      rounds[roundIndex] = [...(rounds[roundIndex] ?? []), ...sortSeriesParts(group)];
    });
  }
  return rounds.flat();
}

/** Appends the posts that `firstItems` lacks: the unseen ones, then the older ones. */
function completeFeed(firstItems: FeedItem[], posts: HubPost[], seenPostIds: string[]): FeedItem[] {
  const includedIds = new Set(firstItems.map(({ id }) => id));
  const seenIds = new Set(seenPostIds);
  const otherPosts = posts.filter(({ id }) => !includedIds.has(id));
  return [
    ...firstItems,
    ...interleaveTopics(otherPosts.filter(({ id }) => !seenIds.has(id))),
    ...(includedIds.has(CAUGHT_UP_ITEM.id) ? [] : [CAUGHT_UP_ITEM]),
    ...interleaveTopics(otherPosts.filter(({ id }) => seenIds.has(id))),
  ];
}

export interface FeedOptions {
  topics: string[];
  seenPostIds: string[];
  /** These posts and their series open the feed, whatever `topics` selects. */
  firstPostIds?: string[];
}

export function createFeed(
  posts: HubPost[],
  { topics, seenPostIds, firstPostIds = [] }: FeedOptions,
): FeedItem[] {
  const firstGroupIds = posts.filter(({ id }) => firstPostIds.includes(id)).map(getGroupId);
  const firstPosts = posts.filter((post) => firstGroupIds.includes(getGroupId(post)));
  return completeFeed(sortSeriesParts(firstPosts), filterByTopics(posts, topics), seenPostIds);
}

/**
 * Applies changed `posts` and keeps every post up to `visibleIndex` at its index. New posts go
 * before a visible caught-up card, whose statement they would otherwise make false.
 */
export function updateFeed(
  feed: FeedItem[],
  visibleIndex: number,
  posts: HubPost[],
  { topics, seenPostIds }: FeedOptions,
): FeedItem[] {
  const keptCount = feed[visibleIndex] === CAUGHT_UP_ITEM ? visibleIndex : visibleIndex + 1;
  return completeFeed(feed.slice(0, keptCount), filterByTopics(posts, topics), seenPostIds);
}

/** Prefers an unseen post in `topics`, then any unseen post. Never a later part of a series. */
export function chooseTeaserPost(
  posts: HubPost[],
  { topics, seenPostIds }: FeedOptions,
): HubPost | undefined {
  const candidates = posts
    .filter(({ series }) => !series || series.partNumber === 1)
    .sort(compareNewestFirst);
  const unseenPosts = candidates.filter(({ id }) => !seenPostIds.includes(id));
  return filterByTopics(unseenPosts, topics)[0] ?? unseenPosts[0] ?? candidates[0];
}
