import { TZDate } from '@date-fns/tz';
import { type TopicReply, topicRequestSchema } from '@tawny/domain/api';
import { type LanguageModel, LanguageModelError } from '@tawny/domain/owl';
import { formatLocalDate } from '@tawny/domain/progress';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { type Response, Router } from 'express';

import { ApiError } from '../apiError';
import { createDisconnectSignal } from './createDisconnectSignal';
import { parseInput } from './parseInput';
import { parseTimeZone } from './parseTimeZone';
import type { Database } from '../database';
import { requireUid } from '../middleware/authentication';
import { generatePosts } from '../services/generatePosts';
import { createLibraryLoader } from '../services/publishedLibrary';
import { createRateLimiter } from '../services/rateLimiter';
import type { AuthDependencies } from '../services/sessions';
import { runWithinQuota } from '../services/topicQuota';

/** Refusals and failures are outside the daily quota, but each still costs a model call. */
const MODEL_CALL_LIMIT = { name: 'topic-model-calls', maxCount: 30, windowSeconds: secondsInHour };
const DEFAULT_DAILY_LIMIT = 2000;

interface TopicDependencies extends AuthDependencies {
  database: Database;
  languageModel?: LanguageModel;
  topicDailyLimit?: number;
}

function rethrowModelError(error: unknown): never {
  if (error instanceof LanguageModelError) {
    throw new ApiError(
      error.reason === 'refused' ? 'unsuitable_topic' : 'service_unavailable',
      error.message,
    );
  }
  throw error;
}

export function createTopicsRouter(dependencies: TopicDependencies): Router {
  const { database, languageModel, topicDailyLimit = DEFAULT_DAILY_LIMIT } = dependencies;
  const loadLibrary = createLibraryLoader(database);
  const modelCallLimiter = createRateLimiter(dependencies, MODEL_CALL_LIMIT);
  const totalLimiter = createRateLimiter(dependencies, {
    name: 'topic-total',
    maxCount: topicDailyLimit,
    windowSeconds: secondsInDay,
  });

  return Router().post('/', async (request, response: Response<TopicReply>) => {
    // A client that disconnects receives no posts, so its request is aborted and not counted.
    const signal = createDisconnectSignal(response);

    const uid = await requireUid(dependencies, request);
    const input = parseInput(topicRequestSchema, request.body);
    const timeZone = parseTimeZone(input.timeZone);
    const now = new Date();
    if (!languageModel) {
      throw new ApiError('service_unavailable', 'MODEL_BASE_URL is not configured');
    }

    const posts = await runWithinQuota(database, { uid, timeZone, now }, async () => {
      await modelCallLimiter.countRequest(uid);
      // Counted last, so that one account's refused requests cannot exhaust it.
      await totalLimiter.countRequest('all');
      const { catalogue } = await loadLibrary();
      return generatePosts(languageModel, {
        text: input.text,
        subjectIds: catalogue.subjects.map(({ id }) => id),
        publishedAt: formatLocalDate(new TZDate(now, timeZone)),
        signal,
      }).catch(rethrowModelError);
    });
    response.json({ posts });
  });
}
