import { loadLatestContent } from './loadLatestContent';
import { createFakeKeyValueStore } from '../../../dev/keyValueStore.fake';
import { FROZEN_CACHE_ITEMS } from '../../storage/testing/frozenItems';
import { createTestServices } from '../../testing/createTestServices';

describe('loadLatestContent', () => {
  it('opens the cache that release 1.0.0 stored', async () => {
    const keyValueStore = createFakeKeyValueStore(FROZEN_CACHE_ITEMS);

    const { catalogue } = await loadLatestContent(createTestServices({ keyValueStore }));

    expect(catalogue.courses[0].lessonIds).toEqual(['cached']);
  });
});
