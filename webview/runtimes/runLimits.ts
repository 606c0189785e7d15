import { RUN_TIMEOUT_MS } from '@tawny/domain/studio';

import type { RunReporter } from './runReporter';

export type ExceededLimit = 'timeout' | 'outputLimit';
export type FindExceededLimit = () => ExceededLimit | undefined;

/** Starts the clock of a run. */
export function startLimits(reporter: RunReporter): FindExceededLimit {
  const deadlineMs = Date.now() + RUN_TIMEOUT_MS;
  return () => {
    if (reporter.isOutputExceeded()) return 'outputLimit';
    return Date.now() >= deadlineMs ? 'timeout' : undefined;
  };
}
