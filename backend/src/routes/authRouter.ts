import {
  refreshTokenBodySchema,
  requestCodeBodySchema,
  verifyCodeBodySchema,
} from '@tawny/domain/api';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { Router } from 'express';

import { parseInput } from './parseInput';
import { forbidCaching } from '../middleware/forbidCaching';
import { createRateLimiter, getAddressKey } from '../services/rateLimiter';
import { refreshSession, revokeSession } from '../services/sessions';
import { redeemCode, sendCode, type SignInDependencies } from '../services/signInCodes';

/** The limits by address allow for a school class behind one NAT gateway. */
const CODES_BY_ADDRESS = { name: 'codes-by-address', maxCount: 60, windowSeconds: secondsInHour };
const CHECKS_BY_ADDRESS = {
  name: 'checks-by-address',
  maxCount: 150,
  windowSeconds: secondsInHour,
};
const CODES_BY_EMAIL = { name: 'codes-by-email', maxCount: 5, windowSeconds: 15 * secondsInMinute };
/** Bounds the guesses at one account, because each new code resets attempt_count. */
const DAILY_CODES_BY_EMAIL = {
  name: 'daily-codes-by-email',
  maxCount: 20,
  windowSeconds: secondsInDay,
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
    await revokeSession(dependencies, refreshToken);
    response.status(204).end();
  });

  return router;
}
