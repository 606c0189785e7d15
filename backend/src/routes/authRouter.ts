import {
  refreshTokenBodySchema,
  requestCodeBodySchema,
  verifyCodeBodySchema,
} from '@tawny/domain/api';
import { Router } from 'express';

import { parseInput } from './parseInput';
import { forbidCaching } from '../middleware/forbidCaching';
import { createRateLimiter, getAddressKey } from '../services/rateLimiter';
import { refreshSession, revokeSession } from '../services/sessions';
import { redeemCode, sendCode, type SignInDependencies } from '../services/signInCodes';

const HOUR_SECONDS = 60 * 60;

/** The limits by address leave room for a school class behind one router. */
const CODES_BY_ADDRESS = { name: 'codes-by-address', maxCount: 60, windowSeconds: HOUR_SECONDS };
const CHECKS_BY_ADDRESS = { name: 'checks-by-address', maxCount: 150, windowSeconds: HOUR_SECONDS };
const CODES_BY_EMAIL = { name: 'codes-by-email', maxCount: 5, windowSeconds: HOUR_SECONDS / 4 };
/** Bounds the guesses at one account, since every new code brings new attempts. */
const DAILY_CODES_BY_EMAIL = {
  name: 'daily-codes-by-email',
  maxCount: 20,
  windowSeconds: 24 * HOUR_SECONDS,
};

export function createAuthRouter(dependencies: SignInDependencies): Router {
  const codeAddressLimiter = createRateLimiter(dependencies, CODES_BY_ADDRESS);
  const checkAddressLimiter = createRateLimiter(dependencies, CHECKS_BY_ADDRESS);
  const emailLimiter = createRateLimiter(dependencies, CODES_BY_EMAIL);
  const dailyEmailLimiter = createRateLimiter(dependencies, DAILY_CODES_BY_EMAIL);
  const router = Router().use(forbidCaching);

  router.post('/request-code', async (request, response) => {
    const { email } = parseInput(requestCodeBodySchema, request.body);
    await codeAddressLimiter.countRequest(getAddressKey(request));
    await emailLimiter.countRequest(email);
    await dailyEmailLimiter.countRequest(email);
    await sendCode(dependencies, email);
    response.status(204).end();
  });

  router.post('/verify', async (request, response) => {
    const { email, code } = parseInput(verifyCodeBodySchema, request.body);
    await checkAddressLimiter.countRequest(getAddressKey(request));
    response.json(await redeemCode(dependencies, email, code));
  });

  router.post('/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenBodySchema, request.body);
    response.json(await refreshSession(dependencies, refreshToken));
  });

  router.post('/sign-out', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenBodySchema, request.body);
    await revokeSession(dependencies.database, refreshToken);
    response.status(204).end();
  });

  return router;
}
