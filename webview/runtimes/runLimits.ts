import { RUN_TIMEOUT_MS } from '@tawny/domain/studio';

import type { RunReporter } from './runReporter';

export type ExceededLimit = 'timeout' | 'outputLimit';
export type FindExceededLimit = () => ExceededLimit | undefined;

/** Sets the run's deadline to `RUN_TIMEOUT_MS` from now. */
export function startLimits(reporter: RunReporter): FindExceededLimit {
  const deadlineMs = Date.now() + RUN_TIMEOUT_MS;
  return () => {
    if (reporter.isOutputExceeded()) return 'outputLimit';
    return Date.now() >= deadlineMs ? 'timeout' : undefined;
  };
}
