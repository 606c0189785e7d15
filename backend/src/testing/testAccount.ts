import { createSecretKey, randomUUID } from 'node:crypto';

import { upsertAccount } from '../repositories/accountRepository';
import { createSession } from '../services/sessions';

export const TEST_JWT_SECRET = 'a test secret of at least 32 characters';
export const TEST_SECRET_KEY = createSecretKey(TEST_JWT_SECRET, 'utf8');

/** Signs in to the account of `email`. Pass `headers` to supertest's `set` or to `fetch`. */
export async function createTestAccount(database, email = `${randomUUID()}@example.com`) {
  const uid = await upsertAccount(database, email);
  const tokens = await createSession({ database, secretKey: TEST_SECRET_KEY }, uid);
  return { ...tokens, email, headers: { Authorization: `Bearer ${tokens.accessToken}` } };
}
