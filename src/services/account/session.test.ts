import { loadSession } from './session';
import { createErrorResponse, createFakeApiTransport } from '../../../dev/apiTransport.fake';
import { createFakeKeyValueStore } from '../../../dev/keyValueStore.fake';
import { ACCOUNT_STORE } from '../../storage/definitions/accountStore';
import { loadStore } from '../../storage/persistentStore';
import { createStorageHealth } from '../../storage/storageHealth';
import { FROZEN_STORE_ITEMS, FROZEN_TOKENS_TEXT } from '../../storage/testing/frozenItems';
import {
  createSignedInServices,
  TEST_EMAIL,
  TEST_TOKENS,
} from '../../testing/createSignedInServices';
import { createTestServices } from '../../testing/createTestServices';

const REQUEST = { method: 'GET', path: '/sync' };
const NEXT_TOKENS = { ...TEST_TOKENS, accessToken: 'access-2', refreshToken: 'refresh-2' };

const refuseRequest = () => createErrorResponse(401, 'unauthorized');

/** A session whose stored access token has expired. */
async function setUpSession(options = {}) {
  const refreshHandler = jest.fn(() => NEXT_TOKENS);
  const apiTransport = createFakeApiTransport({
    'GET /sync': ({ authorization }) =>
      authorization === 'Bearer access-2' ? 'ok' : refuseRequest(),
    'POST /auth/refresh': refreshHandler,
  });
  const services = createSignedInServices({ apiTransport, ...options });
  const accountStore = await loadStore(ACCOUNT_STORE, {
    ...services,
    health: createStorageHealth(),
  });
  return {
    ...services,
    refreshHandler,
    accountStore,
    session: await loadSession(services, accountStore),
  };
}

describe('an expired access token', () => {
  it('is refreshed once for concurrent calls', async () => {
    const { session, refreshHandler } = await setUpSession();

    const results = await Promise.all([REQUEST, REQUEST].map(session.api.requestText));

    expect(results).toEqual(['"ok"', '"ok"']);
    expect(refreshHandler).toHaveBeenCalledTimes(1);
  });

  it('is replaced in the token store', async () => {
    const { session, tokenStore } = await setUpSession();

    await session.api.requestText(REQUEST);

    expect(JSON.parse(await tokenStore.readText())).toEqual(NEXT_TOKENS);
  });

  it.each([
    ['the refresh reply is lost', () => Promise.reject(new Error('connection reset'))],
    ['the refresh gets 503', () => createErrorResponse(503, 'service_unavailable')],
    ['a proxy refuses the refresh', () => new Response('<html>', { status: 401 })],
  ])('is refreshed by the next call after %s', async (_, failingHandler) => {
    const { session, refreshHandler } = await setUpSession();
    refreshHandler.mockImplementationOnce(failingHandler);
    await expect(session.api.requestText(REQUEST)).rejects.toThrow('/auth/refresh');

    expect(await session.api.requestText(REQUEST)).toBe('"ok"');
  });

  it('signs out when the refresh token is refused', async () => {
    const { session, refreshHandler, accountStore } = await setUpSession();
    refreshHandler.mockImplementation(refuseRequest);

    await expect(session.api.requestText(REQUEST)).rejects.toThrow('unauthorized');

    expect(accountStore.getState()).toEqual({ email: TEST_EMAIL });
  });

  it('is not retried as the account that signed in meanwhile', async () => {
    const { session } = await setUpSession();
    const request = session.api.requestText(REQUEST);

    session.signOut();
    await session.signIn({ ...NEXT_TOKENS, uid: 'uid-2' }, 'grace@example.com');

    await expect(request).rejects.toThrow('canceled');
  });
});

describe('signing out', () => {
  it('asks the API to revoke the refresh token', async () => {
    const { session, apiTransport } = await setUpSession();

    session.signOut();

    expect(apiTransport.requests).toMatchObject([
      { route: 'POST /auth/sign-out', body: { refreshToken: 'refresh-1' } },
    ]);
  });

  it('leaves no token, even when a refresh is in flight', async () => {
    const { session, refreshHandler, tokenStore } = await setUpSession();
    refreshHandler.mockImplementation(() => {
      session.signOut();
      return NEXT_TOKENS;
    });

    await expect(session.api.requestText(REQUEST)).rejects.toThrow('canceled');

    expect(await tokenStore.readText()).toBeNull();
  });
});

describe('loading', () => {
  it('deletes tokens that outlived a reinstall', async () => {
    const { tokenStore } = await setUpSession({ stores: { account: {} } });

    expect(await tokenStore.readText()).toBeNull();
  });

  it('treats tokens that cannot be decrypted as signed out', async () => {
    const rejectCall = () => Promise.reject(new Error('decryption failed'));

    const { accountStore } = await setUpSession({
      tokenStore: { readText: rejectCall, writeText: jest.fn(), deleteText: rejectCall },
    });

    expect(accountStore.getState()).toEqual({ email: TEST_EMAIL });
  });
});

describe('the tokens that release 1.0.0 stored', () => {
  it('still authorise a request', async () => {
    const services = createTestServices({
      apiTransport: createFakeApiTransport({ 'GET /sync': () => 'ok' }),
      keyValueStore: createFakeKeyValueStore(FROZEN_STORE_ITEMS),
    });
    await services.tokenStore.writeText(FROZEN_TOKENS_TEXT);
    const health = createStorageHealth();
    const accountStore = await loadStore(ACCOUNT_STORE, { ...services, health });

    const session = await loadSession(services, accountStore);
    await session.api.requestText(REQUEST);

    expect(services.apiTransport.requests).toMatchObject([
      { authorization: 'Bearer frozen-access' },
    ]);
  });
});
