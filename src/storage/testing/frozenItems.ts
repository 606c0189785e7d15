import FROZEN_CACHES from './fixtures/caches-1.0.0.json';
import FROZEN_STORAGE from './fixtures/storage-1.0.0.json';

const serializeItems = (valuesByKey) =>
  Object.fromEntries(
    Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]),
  );

/** What release 1.0.0 writes to AsyncStorage and to the secure store. */
export const FROZEN_STORE_ITEMS = serializeItems(FROZEN_STORAGE);
export const FROZEN_CACHE_ITEMS = serializeItems(FROZEN_CACHES);
export const FROZEN_TOKENS_TEXT =
  '{"accessToken":"frozen-access","refreshToken":"frozen-refresh","uid":"7b1e6c52-3d0a-4f7e-9a41-5c2d8e9f0a13"}';
