import { hash, type KeyObject, randomBytes, randomUUID } from 'node:crypto';

import type { AuthTokens } from '@tawny/domain/api';
import jwt from 'jsonwebtoken';
import { z } from 'zod';

import { ApiError } from '../apiError';
import type { Queryable } from '../database';
import { createKeyedHash } from './keyedHash';
import {
  deleteSession,
  findSessionUid,
  insertSession,
  rotateSessionToken,
} from '../repositories/sessionRepository';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const REFRESH_SECRET_BYTE_COUNT = 32;

const sessionIdSchema = z.uuid();
const claimsSchema = z.object({ sid: sessionIdSchema });

export interface AuthDependencies {
  database: Queryable;
  /** JWT_SECRET. Signs access tokens and keys every stored hash of a guessable value. */
  secretKey: KeyObject;
}

function signAccessToken(secretKey: KeyObject, uid: string, sessionId: string): string {
  return jwt.sign({ sid: sessionId }, secretKey, {
    subject: uid,
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
}

function verifyAccessToken(secretKey: KeyObject, accessToken: string): { sid: string } {
  try {
    return claimsSchema.parse(jwt.verify(accessToken, secretKey, { algorithms: ['HS256'] }));
  } catch {
    throw new ApiError('unauthorized', 'The access token is invalid or has expired');
  }
}

/** A refresh token is "<session id>.<secret>". */
function getSessionId(refreshToken: string): string {
  const { data: sessionId } = sessionIdSchema.safeParse(refreshToken.split('.')[0]);
  if (!sessionId) {
    throw new ApiError('unauthorized', 'refreshToken is malformed');
  }
  return sessionId;
}

export async function createSession(
  { database, secretKey }: AuthDependencies,
  uid: string,
): Promise<AuthTokens> {
  const id = randomUUID();
  const refreshToken = `${id}.${randomBytes(REFRESH_SECRET_BYTE_COUNT).toString('base64url')}`;
  await insertSession(database, { id, uid, tokenHash: hash('sha256', refreshToken) });
  return { accessToken: signAccessToken(secretKey, uid, id), refreshToken, uid };
}

/**
 * The next token is derived from the presented one, which stays valid until the next is used, so a
 * request that is repeated after a lost reply gets the same answer. Any older token indicates a
 * stolen copy and ends the session.
 */
export async function refreshSession(
  { database, secretKey }: AuthDependencies,
  refreshToken: string,
): Promise<AuthTokens> {
  const id = getSessionId(refreshToken);
  const nextToken = `${id}.${createKeyedHash(secretKey, 'refresh-token', refreshToken)}`;
  const uid = await rotateSessionToken(database, {
    id,
    tokenHash: hash('sha256', refreshToken),
    nextTokenHash: hash('sha256', nextToken),
  });
  if (!uid) {
    await deleteSession(database, id);
    throw new ApiError('unauthorized', 'refreshToken is revoked, superseded or expired');
  }
  return { accessToken: signAccessToken(secretKey, uid, id), refreshToken: nextToken, uid };
}

/** Reads only the session id. `refreshSession` also ends a session for an incorrect secret. */
export async function revokeSession(database: Queryable, refreshToken: string): Promise<void> {
  await deleteSession(database, getSessionId(refreshToken));
}

/** Reads the session, so that an access token ends with a sign-out or the account's deletion. */
export async function getAccessTokenUid(
  { database, secretKey }: AuthDependencies,
  accessToken: string,
): Promise<string> {
  const uid = await findSessionUid(database, verifyAccessToken(secretKey, accessToken).sid);
  if (!uid) {
    throw new ApiError('unauthorized', 'The session of the access token has ended');
  }
  return uid;
}
