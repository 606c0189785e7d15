import { z } from 'zod';

import { type DailyMoment, dailyMomentSchema, type HubPost, hubPostSchema } from './postSchema';
import { type IconTable, iconTableSchema, type PackDescriptor } from '../content';
import { hashText } from '../random';

/** Part of the pack format: an installed app derives pack ids from it. */
const ARTWORK_SHARD_COUNT = 32;

/** Dated entries with one pack per month, each in date order. */
export interface Schedule<Entry> {
  packIdPrefix: string;
  schema: z.ZodType<Entry[]>;
  getDate(entry: Entry): string;
}

export const POST_SCHEDULE: Schedule<HubPost> = {
  packIdPrefix: 'posts-',
  schema: z.array(hubPostSchema),
  getDate: (post) => post.publishedAt,
};

export const MOMENT_SCHEDULE: Schedule<DailyMoment> = {
  packIdPrefix: 'moments-',
  schema: z.array(dailyMomentSchema),
  getDate: (moment) => moment.date,
};

/** Describes the pack of the month that contains `localDate`. */
export function describeMonthPack<Entry>(
  { packIdPrefix, schema }: Schedule<Entry>,
  localDate: string,
): PackDescriptor<Entry[]> {
  return { id: packIdPrefix + localDate.slice(0, 'yyyy-MM'.length), schema };
}

/** Each icon and backdrop is stored once, in the shard that its id hashes to. */
export function describeArtworkPack(artworkId: string): PackDescriptor<IconTable> {
  return { id: `artwork-${hashText(artworkId) % ARTWORK_SHARD_COUNT}`, schema: iconTableSchema };
}
