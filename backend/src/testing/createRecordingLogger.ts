import { createLogger } from '../logger';

/** `entries` receives the parsed log lines of every level. */
export function createRecordingLogger() {
  const entries = [];
  const logger = createLogger('trace', { write: (line) => entries.push(JSON.parse(line)) });
  return { logger, entries };
}
