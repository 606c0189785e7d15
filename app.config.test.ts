import { afterEach, describe, expect, it, vi } from 'vitest';

import createConfig from './app.config';

function stubBuildEnvironment(mode, apiBaseUrl) {
  vi.stubEnv('NODE_ENV', mode);
  vi.stubEnv('EXPO_PUBLIC_API_BASE_URL', apiBaseUrl);
}

afterEach(() => vi.unstubAllEnvs());

describe('createConfig', () => {
  it.each([undefined, '', 'api.tawny.test', 'http://api.tawny.test'])(
    'refuses a production build with the API address %j',
    (apiBaseUrl) => {
      stubBuildEnvironment('production', apiBaseUrl);

      expect(createConfig).toThrow('EXPO_PUBLIC_API_BASE_URL');
    },
  );

  it.each([
    ['production', 'https://api.tawny.test'],
    ['production', 'http://localhost:4000'],
    ['development', undefined],
  ])('accepts a %s build with the API address %j', (mode, apiBaseUrl) => {
    stubBuildEnvironment(mode, apiBaseUrl);

    expect(createConfig().name).toBe('Tawny');
  });
});
