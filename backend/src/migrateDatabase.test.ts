import { readdir } from 'node:fs/promises';

import { describe, expect, it, onTestFinished } from 'vitest';

import { runWithDedicatedClient } from './database';
import { migrateDatabase } from './migrateDatabase';
import { reserveTestDatabase, SILENT_LOGGER } from './testing';
import { createDatabaseIfMissing } from '../../dev/backend/devDatabase';

describe('migrateDatabase', () => {
  it('applies each migration once when four instances start together', async () => {
    const { databaseUrl, dropDatabase } = reserveTestDatabase();
    onTestFinished(dropDatabase);
    await createDatabaseIfMissing(databaseUrl);
    const migrationFiles = await readdir(new URL('../migrations', import.meta.url));

    await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl, SILENT_LOGGER)));

    const { rows } = await runWithDedicatedClient(databaseUrl, (client) =>
      client.query('SELECT name FROM migrations ORDER BY id'),
    );
    expect(rows.map(({ name }) => `${name}.sql`)).toEqual(migrationFiles.sort());
  });
});
