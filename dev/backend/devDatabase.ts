import { DatabaseError, escapeIdentifier } from 'pg';

import { DatabaseUnavailableError, runWithDedicatedClient } from '../../backend/src/database';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tawny';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export const DEV_DATABASE_URL = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs a statement such as CREATE DATABASE on the server of `databaseUrl`. */
export async function queryMaintenanceDatabase(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await runWithDedicatedClient(maintenanceUrl, (client) => client.query(sql, values));
}

function isUnknownDatabaseError(error: unknown): boolean {
  return (
    error instanceof DatabaseUnavailableError &&
    error.cause instanceof DatabaseError &&
    error.cause.code === UNKNOWN_DATABASE_SQLSTATE
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runWithDedicatedClient(databaseUrl, (client) => client.query('SELECT 1'));
  } catch (error) {
    if (!isUnknownDatabaseError(error)) {
      throw error;
    }
    const name = decodeURI(new URL(databaseUrl).pathname.slice(1));
    await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}
