import { describe, expect, it, vi } from 'vitest';

import { publishContent } from './services/publishContent';
import { buildContent, reserveTestDatabase, setUpTestDatabase, spawnServer } from './testing';

const { database, databaseUrl } = setUpTestDatabase();
const BLOCKED_QUERY_TIMEOUT_MS = 20_000;

async function isManifestQueryBlocked() {
  const { rowCount } = await database.query(
    "SELECT FROM pg_locks WHERE relation = 'content_manifest'::regclass AND NOT granted",
  );
  return rowCount > 0;
}

describe('the production server', () => {
  it('refuses to start without DATABASE_URL', async () => {
    const { exitCode, stderr } = await spawnServer({}).waitForExit();

    expect(exitCode).toBe(1);
    expect(stderr).toContain('DATABASE_URL is not set');
  });

  it('refuses to start when it cannot connect to the database', async () => {
    const missingDatabase = reserveTestDatabase();
    const server = spawnServer({ DATABASE_URL: missingDatabase.databaseUrl });

    const { exitCode, stderr } = await server.waitForExit();

    expect(exitCode).toBe(1);
    expect(stderr).toContain(`/${missingDatabase.databaseName} (DATABASE_URL)`);
  });

  it('finishes an active request before it exits on SIGTERM', async () => {
    await publishContent(database, buildContent());
    const server = spawnServer({ DATABASE_URL: databaseUrl });
    const port = await server.waitForPort();

    // The table lock keeps the request active until the server has received the signal.
    const { pendingResponse } = await database.runTransaction(async (transaction) => {
      await transaction.query('LOCK TABLE content_manifest');
      const request = fetch(`http://localhost:${port}/content/manifest`);
      await vi.waitUntil(isManifestQueryBlocked, BLOCKED_QUERY_TIMEOUT_MS);
      server.sendSignal('SIGTERM');
      await server.waitForLogEntry('API shutting down');
      return { pendingResponse: request };
    });

    expect(await pendingResponse).toHaveProperty('status', 200);
    expect(await server.waitForExit()).toHaveProperty('exitCode', 0);
  });
});
