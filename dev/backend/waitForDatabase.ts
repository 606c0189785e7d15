import { setTimeout } from 'node:timers/promises';

import { createDatabaseIfMissing } from './devDatabase';
import { describeError } from '../../backend/src/cli/exitWithError';
import { DatabaseUnavailableError } from '../../backend/src/database';

const RETRY_INTERVAL_MS = 2000;

/** Resolves once PostgreSQL responds and the database exists. Warns on the first failure only. */
export async function waitForDatabase(databaseUrl: string): Promise<void> {
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    try {
      return await createDatabaseIfMissing(databaseUrl);
    } catch (error) {
      if (!(error instanceof DatabaseUnavailableError)) {
        throw error;
      }
      if (attemptIndex === 0) {
        console.warn(
          `${describeError(error)}. Start PostgreSQL or set DATABASE_URL. ` +
            'The app runs offline until the API can connect.',
        );
      }
    }
    await setTimeout(RETRY_INTERVAL_MS);
  }
}
