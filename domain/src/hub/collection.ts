import { z } from 'zod';

import { generatedPostSchema, type HubPost } from './postSchema';
import { putRecord, recordValueSchema } from '../records';

const postInteractionSchema = recordValueSchema.extend({
  liked: z.boolean(),
  saved: z.boolean(),
  /** A generated post is in no pack, so its text syncs with the record. */
  post: generatedPostSchema.loose().optional(),
});

export const collectionSchema = z.looseObject({
  /** By post id. */
  postInteraction: z.record(z.string(), postInteractionSchema),
});

export type Collection = z.infer<typeof collectionSchema>;
export type PostFlag = 'liked' | 'saved';

export function setPostFlag(
  collection: Collection,
  post: HubPost,
  change: Partial<Record<PostFlag, boolean>>,
  now: Date,
): Collection {
  const previous = collection.postInteraction[post.id];
  const fields = {
    liked: change.liked ?? previous?.liked ?? false,
    saved: change.saved ?? previous?.saved ?? false,
    ...(post.aiGenerated && { post: previous?.post ?? generatedPostSchema.parse(post) }),
  };
  return {
    ...collection,
    postInteraction: putRecord(collection.postInteraction, post.id, fields, now),
  };
}

/** Returns those of `posts` that have any of `flags`, most recently changed first. */
export function listFlaggedPosts(
  { postInteraction }: Collection,
  posts: HubPost[],
  flags: PostFlag[],
): HubPost[] {
  const getUpdatedAt = ({ id }: HubPost): number => postInteraction[id]?.updatedAt ?? 0;
  return posts
    .filter(({ id }) => flags.some((flag) => postInteraction[id]?.[flag]))
    .sort((left, right) => getUpdatedAt(right) - getUpdatedAt(left));
}
