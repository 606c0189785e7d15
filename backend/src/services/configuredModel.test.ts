import { describe, expect, it } from 'vitest';

import { createConfiguredModel } from './configuredModel';

describe('createConfiguredModel', () => {
  it.each([undefined, ' '])('returns no model for MODEL_BASE_URL %j', (baseUrl) => {
    expect(createConfiguredModel({ MODEL_BASE_URL: baseUrl })).toBeUndefined();
  });

  it('requires MODEL_NAME together with MODEL_BASE_URL', () => {
    expect(() =>
      createConfiguredModel({ MODEL_BASE_URL: 'https://models.example.com/v1' }),
    ).toThrow('MODEL_NAME is not set');
  });
});
