import { hash, type KeyObject, randomBytes, randomUUID } from 'node:crypto';

import type { AuthTokens } from '@tawny/domain/api';
import jwt from 'jsonwebtoken';
import { z } from 'zod';

import { ApiError } from '../apiError';
import type { Queryable } from '../database';
import { createKeyedHash } from './keyedHash';
import {
  deleteSession,
  deleteSessionByToken,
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

/** The signature identifies a superseded token, whose hash the database no longer has. */
function signRefreshToken(secretKey: KeyObject, sessionId: string, secret: string): string {
  const payload = `${sessionId}.${secret}`;
  return `${payload}.${createKeyedHash(secretKey, 'refresh-signature', payload)}`;
}

function hasValidSignature(secretKey: KeyObject, refreshToken: string): boolean {
  const [sessionId = '', secret = ''] = refreshToken.split('.');
  const expectedToken = signRefreshToken(secretKey, sessionId, secret);
  // The duration of a comparison of hashes reveals nothing about expectedToken.
  return hash('sha256', refreshToken) === hash('sha256', expectedToken);
}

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
  const secret = randomBytes(REFRESH_SECRET_BYTE_COUNT).toString('base64url');
  const refreshToken = signRefreshToken(secretKey, id, secret);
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
  const nextSecret = createKeyedHash(secretKey, 'refresh-token', refreshToken);
  const nextToken = signRefreshToken(secretKey, id, nextSecret);
  const uid = await rotateSessionToken(database, {
    id,
    tokenHash: hash('sha256', refreshToken),
    nextTokenHash: hash('sha256', nextToken),
  });
  if (!uid) {
    await revokeSession({ database, secretKey }, refreshToken);
    throw new ApiError('unauthorized', 'refreshToken is revoked, superseded or expired');
  }
  return { accessToken: signAccessToken(secretKey, uid, id), refreshToken: nextToken, uid };
}

/** Needs a token that was issued for the session, because every access token reveals its id. */
export async function revokeSession(
  { database, secretKey }: AuthDependencies,
  refreshToken: string,
): Promise<void> {
  const id = getSessionId(refreshToken);
  if (hasValidSignature(secretKey, refreshToken)) {
    await deleteSession(database, id);
  } else {
    // A change of JWT_SECRET invalidates the signature of a token that is still in use.
    await deleteSessionByToken(database, { id, tokenHash: hash('sha256', refreshToken) });
  }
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
