import { runRequestSchema, type RunResponse } from '@tawny/domain/api';
import { secondsInMinute } from 'date-fns/constants';
import { type Response, Router } from 'express';

import { ApiError } from '../apiError';
import { createDisconnectSignal } from './createDisconnectSignal';
import { parseInput } from './parseInput';
import { requireUid } from '../middleware/authentication';
import type { CodeRunner } from '../sandbox/codeRunner';
import { createRateLimiter } from '../services/rateLimiter';
import type { AuthDependencies } from '../services/sessions';

const RUN_LIMIT = { name: 'run-minute', maxCount: 20, windowSeconds: secondsInMinute };

interface RunDependencies extends AuthDependencies {
  codeRunner?: CodeRunner;
}

export function createRunRouter(dependencies: RunDependencies): Router {
  const { codeRunner } = dependencies;
  const rateLimiter = createRateLimiter(dependencies, RUN_LIMIT);

  return Router().post('/', async (request, response: Response<RunResponse>) => {
    // Kills the program when the learner presses Stop.
    const signal = createDisconnectSignal(response);

    const uid = await requireUid(dependencies, request);
    const input = parseInput(runRequestSchema, request.body);
    if (!codeRunner) {
      throw new ApiError('service_unavailable', 'No code runner is configured');
    }
    await rateLimiter.countRequest(uid);
    response.json(await codeRunner.runProgram(input, signal));
  });
}
