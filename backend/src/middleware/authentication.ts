import type { Request } from 'express';

import { ApiError } from '../apiError';
import { type AuthDependencies, getAccessTokenUid } from '../services/sessions';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Resolves to the sender's uid, and throws a 401 without a valid access token. */
export async function requireUid(
  dependencies: AuthDependencies,
  request: Request,
): Promise<string> {
  const accessToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  if (!accessToken) {
    throw new ApiError('unauthorized', 'Expected the header "Authorization: Bearer <accessToken>"');
  }
  return getAccessTokenUid(dependencies, accessToken);
}

/** Resolves to undefined for a guest. An invalid token is a 401, so that the app refreshes it. */
export async function findUid(
  dependencies: AuthDependencies,
  request: Request,
): Promise<string | undefined> {
  return request.headers.authorization ? requireUid(dependencies, request) : undefined;
}
