import { readFileSync } from 'node:fs';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';
import { createTestAccount, createTestClient, reserveTestDatabase, SILENT_LOGGER } from './testing';
import { createDatabaseIfMissing } from '../../dev/backend/devDatabase';

const FROZEN_SQL = readFileSync(
  new URL('testing/fixtures/database-1.0.0.sql', import.meta.url),
  'utf8',
);
const FROZEN_EMAIL = 'learner@example.com';
const FROZEN_UID = '7b1e6c52-3d0a-4f7e-9a41-5c2d8e9f0a13';
const FROZEN_REFRESH_TOKEN = '3f0c1f0e-8a52-4c0b-9d55-0c6f3a1b2c4d.frozen-secret';

async function restoreAndMigrate() {
  const { databaseUrl, dropDatabase } = reserveTestDatabase();
  const database = createDatabase(databaseUrl, SILENT_LOGGER);
  onTestFinished(() => database.close().then(dropDatabase));
  await createDatabaseIfMissing(databaseUrl);
  await database.query(FROZEN_SQL);
  await migrateDatabase(databaseUrl, SILENT_LOGGER);
  const { headers } = await createTestAccount(database, FROZEN_EMAIL);
  return { client: createTestClient({ database }), headers };
}

describe('the database of release 1.0.0, after every later migration', () => {
  it('keeps a device signed in', async () => {
    const { client } = await restoreAndMigrate();

    const { body } = await client
      .post('/auth/refresh')
      .send({ refreshToken: FROZEN_REFRESH_TOKEN });

    expect(body.uid).toBe(FROZEN_UID);
  });

  it('continues a pull from a stored cursor', async () => {
    const { client, headers } = await restoreAndMigrate();

    const { body } = await client.get('/sync?since=1').set(headers);

    expect(body.records).toMatchObject([{ type: 'stats', value: { xp: 50, feathers: 10 } }]);
  });

  it('merges an upload with a stored record', async () => {
    const { client, headers } = await restoreAndMigrate();
    const records = [
      { type: 'stats', key: 'totals', value: { updatedAt: 1, xp: 0, feathers: 30 } },
    ];

    const { body } = await client.put('/sync').set(headers).send({ records });

    expect(body.records).toMatchObject([{ value: { xp: 50, feathers: 30 } }]);
  });

  it('serves the published content', async () => {
    const { client } = await restoreAndMigrate();
    const { packs } = (await client.get('/content/manifest')).body;

    const response = await client.get(`/content/packs/${packs[0].id}`);

    expect(response.text).toBe('{}');
  });
});
