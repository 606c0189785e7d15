import { authTokensSchema } from '@tawny/domain/api';
import type { AuthTokens } from '@tawny/domain/api';

import type { Account } from '../../storage/definitions/accountStore';
import type { PersistentStore } from '../../storage/persistentStore';
import { createApiClient, sendApiRequest } from '../api/apiClient';
import type { ApiClient, ApiRequest } from '../api/apiClient';
import { ApiRequestError, getFailureCode } from '../api/ApiRequestError';
import type { AppServices, TokenStore } from '../AppServices';

export interface Session {
  /** Sends the access token while signed in, and refreshes it when the API refuses it. */
  api: ApiClient;
  /** Never adds a token, so the API cannot attribute the request to an account. */
  guestApi: ApiClient;
  signIn(tokens: AuthTokens, email: string): Promise<void>;
  /** Takes effect at once, also offline. Local data stays. */
  signOut(): void;
  deleteAccount(): Promise<void>;
  revokeTokens(tokens: AuthTokens): void;
}

/** The state of one sign-in. A request keeps its own, so it never continues as another account. */
interface Credentials {
  tokens: AuthTokens;
  pendingRefresh?: Promise<void>;
}

/** Android cannot decrypt the value after a restore from a backup, which counts as no tokens. */
async function readTokens(tokenStore: TokenStore): Promise<AuthTokens | undefined> {
  try {
    return authTokensSchema.parse(JSON.parse((await tokenStore.readText()) ?? ''));
  } catch {
    return undefined;
  }
}

function ignoreFailure(): void {}

export async function loadSession(
  { apiTransport, tokenStore }: Pick<AppServices, 'apiTransport' | 'tokenStore'>,
  accountStore: PersistentStore<Account>,
): Promise<Session> {
  const guestApi = createApiClient((request) => sendApiRequest(apiTransport, request));
  const api = createApiClient(sendRequest);
  let activeCredentials: Credentials | undefined;

  function endSession(account: Account): void {
    activeCredentials = undefined;
    accountStore.updateState(() => account);
    // The next launch repeats a failed deletion.
    tokenStore.deleteText().catch(ignoreFailure);
  }

  function revokeTokens({ refreshToken }: AuthTokens): void {
    // After a failure the token expires unused, because the device keeps no copy.
    guestApi
      .requestText({ method: 'POST', path: '/auth/sign-out', body: { refreshToken } })
      .catch(ignoreFailure);
  }

  async function refreshTokens(credentials: Credentials): Promise<void> {
    const { refreshToken } = credentials.tokens;
    try {
      const tokens = await guestApi.requestJson(
        { method: 'POST', path: '/auth/refresh', body: { refreshToken } },
        authTokensSchema,
      );
      if (credentials === activeCredentials) {
        // Using a refresh token that is not stored would invalidate the stored one.
        credentials.tokens = await tokenStore.writeText(JSON.stringify(tokens)).then(
          () => tokens,
          () => ({ ...tokens, refreshToken }),
        );
      }
    } catch (error) {
      if (credentials === activeCredentials && getFailureCode(error) === 'unauthorized') {
        endSession({ email: accountStore.getState().email });
      }
      throw error;
    } finally {
      credentials.pendingRefresh = undefined;
    }
  }

  async function sendRequest(request: ApiRequest): Promise<string> {
    const credentials = activeCredentials;
    if (!credentials) {
      return guestApi.requestText(request);
    }
    const sentTokens = credentials.tokens;
    try {
      return await guestApi.requestText({ ...request, accessToken: sentTokens.accessToken });
    } catch (error) {
      if (getFailureCode(error) !== 'unauthorized') {
        throw error;
      }
    }
    if (credentials === activeCredentials && credentials.tokens === sentTokens) {
      credentials.pendingRefresh ??= refreshTokens(credentials);
      await credentials.pendingRefresh;
    }
    if (credentials !== activeCredentials) {
      throw new ApiRequestError('canceled', request);
    }
    return guestApi.requestText({ ...request, accessToken: credentials.tokens.accessToken });
  }

  const account = accountStore.getState();
  const storedTokens = account.uid ? await readTokens(tokenStore) : undefined;
  if (storedTokens && storedTokens.uid === account.uid) {
    activeCredentials = { tokens: storedTokens };
  } else {
    // This also deletes the tokens that iOS keeps across a reinstall.
    endSession(account.uid ? { email: account.email } : account);
  }

  return {
    api,
    guestApi,
    revokeTokens,
    signIn: async (tokens, email) => {
      await tokenStore.writeText(JSON.stringify(tokens));
      activeCredentials = { tokens };
      accountStore.updateState(() => ({ uid: tokens.uid, email }));
    },
    signOut: () => {
      if (activeCredentials) {
        revokeTokens(activeCredentials.tokens);
      }
      endSession({});
    },
    deleteAccount: async () => {
      await sendRequest({ method: 'DELETE', path: '/account' });
      endSession({});
    },
  };
}
