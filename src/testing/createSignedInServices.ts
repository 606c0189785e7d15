import { createTestServices } from './createTestServices';

export const TEST_EMAIL = 'ada@example.com';
export const TEST_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1', uid: 'uid-1' };

/** `createTestServices` for a signed-in learner. Requests carry "Bearer access-1". */
export function createSignedInServices({ stores = {}, ...options } = {}) {
  const account = { uid: TEST_TOKENS.uid, email: TEST_EMAIL };
  const services = createTestServices({ ...options, stores: { account, ...stores } });
  void services.tokenStore.writeText(JSON.stringify(TEST_TOKENS));
  return services;
}
