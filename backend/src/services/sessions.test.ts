import { createSecretKey } from 'node:crypto';

import { buildLessonRecord } from '@tawny/domain/testing';
import jwt from 'jsonwebtoken';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createTestAccount, createTestClient, dumpTables, setUpTestDatabase } from '../testing';

const { database } = setUpTestDatabase();
const client = createTestClient({ database });

const refreshTokens = ({ refreshToken }) => client.post('/auth/refresh').send({ refreshToken });
const signOut = ({ refreshToken }) => client.post('/auth/sign-out').send({ refreshToken });
const pullRecords = ({ accessToken }) => client.get('/sync').auth(accessToken, { type: 'bearer' });

function forgeRefreshToken({ accessToken }) {
  return { refreshToken: `${jwt.decode(accessToken).sid}.secret.signature` };
}

describe('an access token', () => {
  it.each([
    ['get', '/sync'],
    ['put', '/sync'],
    ['delete', '/account'],
  ])('is required for %s %s', async (method, path) => {
    await client[method](path).expect(401);
  });

  it('expires after 15 minutes', async () => {
    const account = await createTestAccount(database);
    onTestFinished(() => vi.useRealTimers());

    vi.setSystemTime(Date.now() + 15 * 60_000);

    await pullRecords(account).expect(401);
  });

  it.each([
    ['another secret', (claims) => jwt.sign(claims, 'another secret')],
    ['no signature', (claims) => jwt.sign(claims, '', { algorithm: 'none' })],
  ])('is refused with %s', async (_, signClaims) => {
    const { accessToken } = await createTestAccount(database);

    await pullRecords({ accessToken: signClaims(jwt.decode(accessToken)) }).expect(401);
  });
});

describe('POST /auth/refresh', () => {
  it('returns a new refresh token and a working access token', async () => {
    const account = await createTestAccount(database);

    const { body } = await refreshTokens(account);

    expect(body.refreshToken).not.toBe(account.refreshToken);
    await pullRecords(body).expect(200);
  });

  it('gives the same refresh token again after a lost reply', async () => {
    const account = await createTestAccount(database);
    const lostResponse = await refreshTokens(account);

    const { body } = await refreshTokens(account).expect(200);

    expect(body.refreshToken).toBe(lostResponse.body.refreshToken);
  });

  it('ends the session when a token is used after its successor', async () => {
    const first = await createTestAccount(database);
    const { body: second } = await refreshTokens(first);
    const { body: third } = await refreshTokens(second);

    await refreshTokens(first).expect(401);

    await refreshTokens(third).expect(401);
  });

  it('keeps the session when the token has only its id', async () => {
    const account = await createTestAccount(database);

    await refreshTokens(forgeRefreshToken(account)).expect(401);

    await refreshTokens(account).expect(200);
  });

  it('refuses an expired session', async () => {
    const account = await createTestAccount(database);
    await database.query('UPDATE sessions SET expires_at = now()');

    await refreshTokens(account).expect(401);
  });

  it.each(['', 'text', '\0.\0'])('refuses the malformed token %j', async (refreshToken) => {
    await refreshTokens({ refreshToken }).expect(401);
  });

  it('stores no token secret', async () => {
    const { body } = await refreshTokens(await createTestAccount(database));

    expect(await dumpTables(database)).not.toContain(body.refreshToken.split('.')[1]);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes both tokens', async () => {
    const account = await createTestAccount(database);

    await signOut(account).expect(204);

    await pullRecords(account).expect(401);
    await refreshTokens(account).expect(401);
  });

  it('keeps the session when the token has only its id', async () => {
    const account = await createTestAccount(database);

    await signOut(forgeRefreshToken(account)).expect(204);

    await pullRecords(account).expect(200);
  });

  it('ends the session after JWT_SECRET has changed', async () => {
    const { refreshToken } = await createTestAccount(database);
    const secretKey = createSecretKey('another secret', 'utf8');

    await createTestClient({ database, secretKey }).post('/auth/sign-out').send({ refreshToken });

    await refreshTokens({ refreshToken }).expect(401);
  });

  it('keeps the sessions of other devices', async () => {
    const phone = await createTestAccount(database);
    const tablet = await createTestAccount(database, phone.email);

    await signOut(phone);

    await pullRecords(tablet).expect(200);
  });
});

describe('DELETE /account', () => {
  it('removes every row of the account', async () => {
    const { headers, uid, email } = await createTestAccount(database);
    await client
      .put('/sync')
      .set(headers)
      .send({ records: [buildLessonRecord('speed')] })
      .expect(200);

    await client.delete('/account').set(headers).expect(204);

    expect(await dumpTables(database)).not.toMatch(new RegExp(`${uid}|${email}|lesson/speed`));
  });

  it('ends the access tokens of every device at once', async () => {
    const phone = await createTestAccount(database);
    const tablet = await createTestAccount(database, phone.email);

    await client.delete('/account').set(phone.headers);

    await pullRecords(tablet).expect(401);
  });

  it('keeps other accounts', async () => {
    const [deleted, other] = [await createTestAccount(database), await createTestAccount(database)];

    await client.delete('/account').set(deleted.headers).send({ uid: other.uid });

    await pullRecords(other).expect(200);
  });
});
