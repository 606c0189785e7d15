import { type OwlReply, owlRequestSchema } from '@tawny/domain/api';
import { answerQuestion, type LanguageModel, LanguageModelError } from '@tawny/domain/owl';
import { secondsInDay, secondsInMinute } from 'date-fns/constants';
import { type Request, type Response, Router } from 'express';

import { ApiError } from '../apiError';
import { createDisconnectSignal } from './createDisconnectSignal';
import { parseInput } from './parseInput';
import { findUid } from '../middleware/authentication';
import { createLibraryLoader } from '../services/publishedLibrary';
import { createRateLimiter, getAddressKey } from '../services/rateLimiter';
import { resolveOwlFocus } from '../services/resolveOwlFocus';
import type { AuthDependencies } from '../services/sessions';

const SENDER_MINUTE_LIMIT = { name: 'owl-minute', maxCount: 12, windowSeconds: secondsInMinute };
const SENDER_DAY_LIMIT = { name: 'owl-day', maxCount: 200, windowSeconds: secondsInDay };
const DEFAULT_DAILY_LIMIT = 10_000;

const REFUSAL_REPLY: OwlReply = {
  text: 'That’s one I can’t help with. Is there something else you’re curious about?',
  lessonIds: [],
  followUpTopics: [],
};

interface OwlDependencies extends AuthDependencies {
  languageModel?: LanguageModel;
  owlDailyLimit?: number;
}

function handleModelError(error: unknown): OwlReply {
  if (!(error instanceof LanguageModelError)) {
    throw error;
  }
  if (error.reason === 'refused') {
    return REFUSAL_REPLY;
  }
  throw new ApiError('service_unavailable', error.message);
}

export function createOwlRouter(dependencies: OwlDependencies): Router {
  const { database, languageModel, owlDailyLimit = DEFAULT_DAILY_LIMIT } = dependencies;
  const loadLibrary = createLibraryLoader(database);
  const minuteLimiter = createRateLimiter(dependencies, SENDER_MINUTE_LIMIT);
  const dayLimiter = createRateLimiter(dependencies, SENDER_DAY_LIMIT);
  const totalLimiter = createRateLimiter(dependencies, {
    name: 'owl-total',
    maxCount: owlDailyLimit,
    windowSeconds: secondsInDay,
  });

  /** The total is counted last, so that one sender's refused requests cannot exhaust it. */
  async function enforceRateLimits(request: Request): Promise<void> {
    const senderKey = (await findUid(dependencies, request)) ?? getAddressKey(request);
    await minuteLimiter.countRequest(senderKey);
    await dayLimiter.countRequest(senderKey);
    await totalLimiter.countRequest('all');
  }

  return Router().post('/', async (request, response: Response<OwlReply>) => {
    const input = parseInput(owlRequestSchema, request.body);
    if (!languageModel) {
      throw new ApiError('service_unavailable', 'MODEL_BASE_URL is not configured');
    }
    // Stops the model when the learner cancels.
    const signal = createDisconnectSignal(response);

    await enforceRateLimits(request);
    const library = await loadLibrary();
    const focus = await resolveOwlFocus(library, input);
    const question = { messages: input.messages, focus, signal };
    response.json(await answerQuestion(languageModel, library, question).catch(handleModelError));
  });
}
