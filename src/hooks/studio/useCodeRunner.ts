import { useNavigation } from '@react-navigation/native';
import { runResponseSchema } from '@tawny/domain/api';
import { convertServerRun } from '@tawny/domain/studio';
import type { Program, Run } from '@tawny/domain/studio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useApi } from '../../context/AccountContext';
import { ApiRequestError } from '../../services/api/ApiRequestError';
import type { RunnerClient } from '../../services/studio/runnerClient';
import { useIsSignedIn } from '../account/useIsSignedIn';

/** Covers the server's queue as well as the run. */
const SERVER_TIMEOUT_MS = 40_000;
export const JAVA_SIGN_IN_REASON = 'Java runs on Tawny’s server, so it needs a free account.';

interface RunOutcome {
  run: Run;
  requestError?: ApiRequestError;
}

interface RunState extends RunOutcome {
  documentId: string;
}

export interface CodeRunner {
  run: Run | undefined;
  /** Why the server did not run the program. */
  requestError: ApiRequestError | undefined;
  /** Resolves to undefined when the learner was sent to sign in instead. */
  startRun: (program: Program) => Promise<Run | undefined>;
  stopRun: () => void;
  clearRun: () => void;
  /** Receives the client of the `RunnerView`. */
  attachClient: (client: RunnerClient) => void;
}

/** Runs programs on the device, or else on the server. A run belongs to one `documentId`. */
export function useCodeRunner(documentId: string): CodeRunner {
  const api = useApi();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const [client, attachClient] = useState<RunnerClient>();
  const [state, setState] = useState<RunState>();
  const requestController = useRef<AbortController>(undefined);

  function showRun(run: Run, requestError?: ApiRequestError): void {
    setState({ documentId, run, requestError });
  }

  async function requestRun(
    { language, source, stdin }: Program,
    signal: AbortSignal,
  ): Promise<RunOutcome> {
    try {
      const response = await api.requestJson(
        {
          method: 'POST',
          path: '/run',
          body: { language, source, stdin },
          timeoutMs: SERVER_TIMEOUT_MS,
          signal,
        },
        runResponseSchema,
      );
      return { run: convertServerRun(response) };
    } catch (error) {
      const isFailure = error instanceof ApiRequestError && error.code !== 'canceled';
      return {
        run: { status: 'stopped', output: [] },
        requestError: isFailure ? error : undefined,
      };
    }
  }

  /** Cancels a pending request, whose outcome is then not shown. */
  async function runOnServer(program: Program): Promise<Run> {
    requestController.current?.abort();
    const controller = new AbortController();
    requestController.current = controller;
    showRun({ status: 'running', output: [] });
    const { run, requestError } = await requestRun(program, controller.signal);
    if (requestController.current === controller) {
      showRun(run, requestError);
    }
    return run;
  }

  async function startRun(program: Program): Promise<Run | undefined> {
    const { language, levelMap } = program;
    if (language !== 'java') {
      const run = await client?.startRun({ ...program, language }, showRun);
      return run?.status === 'unsupported' && isSignedIn && !levelMap ? runOnServer(program) : run;
    }
    if (isSignedIn) {
      return runOnServer(program);
    }
    navigation.navigate('SignIn', { reason: JAVA_SIGN_IN_REASON });
    return undefined;
  }

  function stopRun(): void {
    requestController.current?.abort();
    client?.stopRun();
  }

  function clearRun(): void {
    stopRun();
    setState(undefined);
  }

  const closeDocument = useEffectEvent(stopRun);
  useEffect(() => () => closeDocument(), [documentId]);

  const currentState = state?.documentId === documentId ? state : undefined;
  const { run, requestError } = currentState ?? {};
  return { run, requestError, startRun, stopRun, clearRun, attachClient };
}
