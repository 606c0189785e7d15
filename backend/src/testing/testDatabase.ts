import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';

import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  queryMaintenanceDatabase,
  replaceDatabaseName,
} from '../../../dev/backend/devDatabase';
import { createDatabase } from '../database';
import { createLogger } from '../logger';
import { migrateDatabase } from '../migrateDatabase';

export const SILENT_LOGGER = createLogger('silent');

/** Names a database on the server at DATABASE_URL without creating it. */
export function reserveTestDatabase() {
  const databaseName = `tawny_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, databaseName);

  async function dropDatabase() {
    await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${databaseName}`);
  }

  return { databaseName, databaseUrl, dropDatabase };
}

/**
 * Gives the calling test file a migrated database of its own, emptied before each test and
 * dropped after the last. Call it at the top level of the file.
 */
export function setUpTestDatabase() {
  const { databaseName, databaseUrl, dropDatabase } = reserveTestDatabase();
  const database = createDatabase(databaseUrl, SILENT_LOGGER);

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    await migrateDatabase(databaseUrl, SILENT_LOGGER);
  });

  beforeEach(async () => {
    const { rows } = await database.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
    );
    await database.query(`TRUNCATE ${rows.map((row) => row.tablename).join()} RESTART IDENTITY`);
  });

  afterAll(async () => {
    await database.close();
    await dropDatabase();
  });

  async function allowConnections(isAllowed) {
    const sql = `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`;
    await queryMaintenanceDatabase(databaseUrl, sql);
  }

  /** Terminates this database's connections and refuses new ones, as a restarting server does. */
  async function startOutage() {
    const endOutage = () => allowConnections(true);
    onTestFinished(endOutage);
    await allowConnections(false);
    await queryMaintenanceDatabase(
      databaseUrl,
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [databaseName],
    );
    return { endOutage };
  }

  return { database, databaseUrl, startOutage };
}
