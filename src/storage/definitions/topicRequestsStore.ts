import { generatedPostSchema } from '@tawny/domain/hub';
import { z } from 'zod';

import type { StoreDefinition } from '../storeFormat';

/** Older requests and posts are dropped. Saved and liked posts remain in the collection. */
const MAX_REQUEST_COUNT = 50;
const MAX_POST_COUNT_PER_REQUEST = 30;

const storedRequestSchema = z.object({
  /** The text in lower case, so that a repeated topic is one request. */
  id: z.string(),
  text: z.string(),
  /** The store is parsed only at launch, when a pending request has lost its connection. */
  status: z
    .enum(['pending', 'ready', 'failed'])
    .overwrite((status) => (status === 'pending' ? 'failed' : status)),
  posts: z.array(generatedPostSchema),
  createdAt: z.number(),
  failureCode: z.string().optional(),
  /** When the server accepts requests again, in milliseconds since the Unix epoch. */
  retryAt: z.number().optional(),
});
const topicRequestsSchema = z.object({ requests: z.array(storedRequestSchema) });

export type TopicRequest = z.infer<typeof storedRequestSchema>;
type TopicRequests = z.infer<typeof topicRequestsSchema>;

export const TOPIC_REQUESTS_STORE: StoreDefinition<TopicRequests> = {
  key: 'tawny.topicRequests',
  schema: topicRequestsSchema,
  initialState: { requests: [] },
  migrations: [],
};

export function removeTopicRequest({ requests }: TopicRequests, requestId: string): TopicRequests {
  return { requests: requests.filter(({ id }) => id !== requestId) };
}

/** Adds or replaces `request`. The requests, and the posts of each, are latest first. */
export function putTopicRequest(state: TopicRequests, request: TopicRequest): TopicRequests {
  const posts = request.posts.slice(0, MAX_POST_COUNT_PER_REQUEST);
  const requests = [{ ...request, posts }, ...removeTopicRequest(state, request.id).requests];
  return {
    requests: requests
      .slice(0, MAX_REQUEST_COUNT)
      .sort((left, right) => right.createdAt - left.createdAt),
  };
}
