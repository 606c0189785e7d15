import { describeCoursePack } from '@tawny/domain/content';
import { LESSON_INDEX_PACK } from '@tawny/domain/search';

import { downloadContent } from './downloadContent';
import { loadLatestContent } from './loadLatestContent';
import { buildContent } from '../../../backend/src/testing/contentFactories';
import { MAX_CHUNK_LENGTH } from '../../storage/chunkedItem';
import { buildCoursePacks, publishPacks } from '../../testing/contentApi';
import { createTestServices } from '../../testing/createTestServices';
import { createApiClient, sendApiRequest } from '../api/apiClient';

const COURSE_ROUTE = 'GET /content/packs/course-motion';
const BUNDLED_PACKS = buildCoursePacks(['bundled']);
const CACHED_PACKS = buildCoursePacks(['cached']);
const NEWEST_PACKS = buildCoursePacks(['newest']);

function bundlePacks(packs, contentVersion) {
  const { manifest, bodyByPackId } = buildContent({ packs, contentVersion });
  return { manifest, readPackText: async (packId) => bodyByPackId.get(packId).toString() };
}

function createServices() {
  return createTestServices({ bundledContent: bundlePacks(BUNDLED_PACKS, 1) });
}

async function runDownload(services) {
  const api = createApiClient((request) => sendApiRequest(services.apiTransport, request));
  const { manifest } = await loadLatestContent(services);
  services.apiTransport.requests = [];
  return downloadContent({ services, api, activeManifest: manifest, onProgress: () => {} });
}

async function createServicesWithCache() {
  const services = createServices();
  publishPacks(services, CACHED_PACKS, { contentVersion: 3 });
  await runDownload(services);
  return services;
}

/** The lesson id that a new launch finds in the catalogue, and the one in the course pack. */
async function readLessonIds(services) {
  const { catalogue, readPack } = await loadLatestContent(services);
  const { lessons } = await readPack(describeCoursePack('motion'));
  return [catalogue.courses[0].lessonIds[0], lessons[0].id];
}

const listPackRoutes = ({ apiTransport }) =>
  apiTransport.requests.slice(1).map(({ route }) => route);

const listCacheKeys = ({ keyValueStore }, prefix = 'tawny.content.') =>
  [...keyValueStore.items.keys()].filter((key) => key.startsWith(prefix));

describe('downloadContent', () => {
  it('downloads only the packs that changed', async () => {
    const services = createServices();
    publishPacks(services, { ...NEWEST_PACKS, catalogue: BUNDLED_PACKS.catalogue });

    await runDownload(services);

    expect(listPackRoutes(services)).toEqual([COURSE_ROUTE]);
  });

  it('reports no change when the published content is active', async () => {
    expect(await runDownload(await createServicesWithCache())).toBe(false);
  });

  it.each([
    ['truncated', (text) => text.slice(0, -9)],
    ['corrupt', (text) => text.replace('newest', 'nEwest')],
  ])('keeps the cache in use when a pack arrives %s', async (_, alterText) => {
    const services = await createServicesWithCache();
    publishPacks(services, NEWEST_PACKS, { contentVersion: 4 });
    const text = alterText(JSON.stringify(NEWEST_PACKS['course-motion']));
    services.apiTransport.handlers[COURSE_ROUTE] = () => new Response(text);

    await expect(runDownload(services)).rejects.toThrow('has hash');

    expect(await readLessonIds(services)).toEqual(['cached', 'cached']);
  });

  it('keeps the cache in use when a pack fails its schema', async () => {
    const services = await createServicesWithCache();
    publishPacks(
      services,
      { ...NEWEST_PACKS, 'course-motion': { units: [] } },
      { contentVersion: 4 },
    );

    await expect(runDownload(services)).rejects.toThrow('lessons');

    expect(await readLessonIds(services)).toEqual(['cached', 'cached']);
  });

  it.each([{ contentVersion: 4, formatVersion: 2 }, { contentVersion: 2 }])(
    'keeps the cache in use when the server has %j',
    async (manifestFields) => {
      const services = await createServicesWithCache();
      publishPacks(services, NEWEST_PACKS, manifestFields);

      await runDownload(services);

      expect(await readLessonIds(services)).toEqual(['cached', 'cached']);
    },
  );

  it('never downgrades the bundled content', async () => {
    const services = createServices();
    publishPacks(services, CACHED_PACKS, { contentVersion: 0 });

    await runDownload(services);

    expect(await readLessonIds(services)).toEqual(['bundled', 'bundled']);
  });

  it('resumes an interrupted download', async () => {
    const services = createServices();
    publishPacks(services, NEWEST_PACKS);
    delete services.apiTransport.handlers[COURSE_ROUTE];
    await expect(runDownload(services)).rejects.toThrow('unreachable');
    publishPacks(services, NEWEST_PACKS);

    await runDownload(services);

    expect(listPackRoutes(services)).toEqual([COURSE_ROUTE]);
  });

  it('deletes superseded packs once they are no longer active', async () => {
    const services = await createServicesWithCache();
    publishPacks(services, NEWEST_PACKS, { contentVersion: 4 });
    await runDownload(services);

    await runDownload(services);

    expect(listCacheKeys(services, 'tawny.content.pack.')).toHaveLength(2);
  });

  it('drops the cache when an app update has caught up', async () => {
    const services = await createServicesWithCache();

    await runDownload({ ...services, bundledContent: bundlePacks(CACHED_PACKS, 3) });

    expect(listCacheKeys(services)).toEqual([]);
  });

  it('drops an interrupted download when an app update has caught up', async () => {
    const services = createServices();
    publishPacks(services, NEWEST_PACKS);
    delete services.apiTransport.handlers[COURSE_ROUTE];
    await expect(runDownload(services)).rejects.toThrow('unreachable');

    await runDownload({ ...services, bundledContent: bundlePacks(NEWEST_PACKS, 2) });

    expect(listCacheKeys(services)).toEqual([]);
  });
});

describe('a pack above the row limit of Android', () => {
  const LARGE_INDEX = { lessonIds: [], postings: { owl: '1'.repeat(3_000_000) }, headingWords: {} };

  async function createServicesWithLargePack() {
    const services = createServices();
    publishPacks(services, { ...BUNDLED_PACKS, 'lesson-index': LARGE_INDEX });
    await runDownload(services);
    return services;
  }

  it('is stored in chunks', async () => {
    const { keyValueStore } = await createServicesWithLargePack();

    const rowLengths = [...keyValueStore.items.values()].map(({ length }) => length);

    expect(Math.max(...rowLengths)).toBe(MAX_CHUNK_LENGTH);
  });

  it('is read back whole', async () => {
    const { readPack } = await loadLatestContent(await createServicesWithLargePack());

    expect(await readPack(LESSON_INDEX_PACK)).toEqual(LARGE_INDEX);
  });

  it('keeps its chunks through a later update check', async () => {
    const services = await createServicesWithLargePack();
    const keys = listCacheKeys(services);

    await runDownload(services);

    expect(listCacheKeys(services)).toEqual(keys);
  });

  it('leaves no chunk when the cache is dropped', async () => {
    const services = await createServicesWithLargePack();

    await runDownload({ ...services, bundledContent: bundlePacks(NEWEST_PACKS, 3) });

    expect(listCacheKeys(services)).toEqual([]);
  });
});

describe('a corrupt cached pack', () => {
  async function createServicesWithCorruptCache() {
    const services = await createServicesWithCache();
    for (const key of listCacheKeys(services, 'tawny.content.pack.')) {
      services.keyValueStore.items.set(key, '{"lessons": [');
    }
    return services;
  }

  it('is substituted by the bundled pack', async () => {
    expect(await readLessonIds(await createServicesWithCorruptCache())).toEqual([
      'bundled',
      'bundled',
    ]);
  });

  it('is downloaded again after it was read', async () => {
    const services = await createServicesWithCorruptCache();
    await readLessonIds(services);

    await runDownload(services);

    expect(await readLessonIds(services)).toEqual(['cached', 'cached']);
  });
});
