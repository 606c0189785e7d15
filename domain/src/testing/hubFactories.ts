import {
  type DailyMoment,
  describeMonthPack,
  groupItems,
  type HubPost,
  MOMENT_SCHEDULE,
  type PackSource,
  POST_SCHEDULE,
} from '../hub';

interface HubEntries {
  posts?: HubPost[];
  moments?: DailyMoment[];
}

export function buildPost(overrides: Partial<HubPost> = {}): HubPost {
  const id = overrides.id ?? 'octopus';
  return {
    id,
    topics: ['physics'],
    kind: 'fact',
    title: `Title of ${id}`,
    body: `Body of ${id}.`,
    aiGenerated: false,
    publishedAt: '2027-03-01',
    ...overrides,
  };
}

export function buildMoment(overrides: Partial<DailyMoment> = {}): DailyMoment {
  const date = overrides.date ?? '2027-03-10';
  return {
    date,
    kind: 'image',
    title: `Moment of ${date}`,
    body: 'It is made of gas.',
    source: 'NASA',
    scene: { layers: [], icons: [], iconColor: '#fff' },
    ...overrides,
  };
}

/** Returns month packs by pack id. */
export function buildHubPacks({ posts = [], moments = [] }: HubEntries): Record<string, unknown> {
  return {
    ...Object.fromEntries(
      groupItems(posts, ({ publishedAt }) => describeMonthPack(POST_SCHEDULE, publishedAt).id),
    ),
    ...Object.fromEntries(
      groupItems(moments, ({ date }) => describeMonthPack(MOMENT_SCHEDULE, date).id),
    ),
  };
}

export function buildPackSource(entries: HubEntries): PackSource {
  const packs = buildHubPacks(entries);
  const packEntries = Object.keys(packs).map((id) => ({ id, hash: '', byteCount: 1 }));
  return {
    manifest: { formatVersion: 1, contentVersion: 1, packs: packEntries },
    readPack: async ({ id, schema }) => schema.parse(packs[id]),
  };
}
