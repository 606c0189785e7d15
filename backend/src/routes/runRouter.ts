import { runRequestSchema, type RunResponse } from '@tawny/domain/api';
import { secondsInMinute } from 'date-fns/constants';
import { type Response, Router } from 'express';

import { ApiError } from '../apiError';
import { createDisconnectSignal } from './createDisconnectSignal';
import { parseInput } from './parseInput';
import { requireUid } from '../middleware/authentication';
import { type CodeRunner, QUEUE_RETRY_AFTER_SECONDS } from '../sandbox/codeRunner';
import { createRateLimiter } from '../services/rateLimiter';
import type { AuthDependencies } from '../services/sessions';

const RUN_LIMIT = { name: 'run-minute', maxCount: 20, windowSeconds: secondsInMinute };
/** Allows a new run while the one that the learner stopped is still ending. */
const MAX_ACTIVE_RUNS_PER_UID = 2;

interface RunDependencies extends AuthDependencies {
  codeRunner?: CodeRunner;
}

export function createRunRouter(dependencies: RunDependencies): Router {
  const { codeRunner } = dependencies;
  const rateLimiter = createRateLimiter(dependencies, RUN_LIMIT);
  // Held in memory, because the queue that it protects belongs to this process.
  const activeRuns = new Set<{ uid: string }>();

  async function limitActiveRuns(
    uid: string,
    runProgram: () => Promise<RunResponse>,
  ): Promise<RunResponse> {
    const activeCount = [...activeRuns].filter((run) => run.uid === uid).length;
    if (activeCount >= MAX_ACTIVE_RUNS_PER_UID) {
      throw new ApiError('rate_limited', `uid "${uid}" already has ${activeCount} active runs`, {
        retryAfterSeconds: QUEUE_RETRY_AFTER_SECONDS,
      });
    }
    const activeRun = { uid };
    activeRuns.add(activeRun);
    try {
      return await runProgram();
    } finally {
      activeRuns.delete(activeRun);
    }
  }

  return Router().post('/', async (request, response: Response<RunResponse>) => {
    // Kills the program when the learner presses Stop.
    const signal = createDisconnectSignal(response);

    const uid = await requireUid(dependencies, request);
    const input = parseInput(runRequestSchema, request.body);
    if (!codeRunner) {
      throw new ApiError('service_unavailable', 'No code runner is configured');
    }
    await rateLimiter.countRequest(uid);
    response.json(await limitActiveRuns(uid, () => codeRunner.runProgram(input, signal)));
  });
}
