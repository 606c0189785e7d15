import { fileURLToPath } from 'node:url';

import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

import { runWithDedicatedClient } from './database';

/** The same relative path is valid from src/ and from the bundle in dist/. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runWithDedicatedClient(databaseUrl, async (client) => {
    // The runner's own lock fails if another instance holds it. This one waits, and is released
    // when the connection closes.
    await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      logger,
    });
  });
}
