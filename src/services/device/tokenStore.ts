import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from '../AppServices';

const KEY = 'tawny.tokens';

export function createTokenStore(): TokenStore {
  // A backup restored to a second device must not share this device's rotating refresh token.
  const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readText: () => getItemAsync(KEY, options),
    writeText: (text) => setItemAsync(KEY, text, options),
    deleteText: () => deleteItemAsync(KEY, options),
  };
}
