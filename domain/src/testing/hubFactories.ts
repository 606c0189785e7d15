export function buildPost(overrides = {}) {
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

export function buildMoment(overrides = {}) {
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
export function buildHubPacks({ posts = [], moments = [] }) {
  const packs = {};
  const addEntry = (packId, entry) => (packs[packId] ??= []).push(entry);
  posts.forEach((post) => addEntry(`posts-${post.publishedAt.slice(0, 7)}`, post));
  moments.forEach((moment) => addEntry(`moments-${moment.date.slice(0, 7)}`, moment));
  return packs;
}

/** `readPackIds` records every read. */
export function buildPackSource(entries) {
  const packs = buildHubPacks(entries);
  const readPackIds = [];
  return {
    readPackIds,
    manifest: { packs: Object.keys(packs).map((id) => ({ id })) },
    readPack: async ({ id, schema }) => {
      readPackIds.push(id);
      return schema.parse(packs[id]);
    },
  };
}
