import { describe, expect, it } from 'vitest';

import { DatabaseUnavailableError } from './database';
import { findPack, savePack } from './repositories/contentRepository';
import { setUpTestDatabase } from './testing';

const { database, startOutage } = setUpTestDatabase();
const ADMIN_SHUTDOWN_SQLSTATE = '57P01';
const PACK = { id: 'catalogue', hash: 'hash', gzipBody: Buffer.from('body') };

describe('query', () => {
  it('rejects with the SQLSTATE of a failed statement', async () => {
    await expect(database.query('SELECT 1 / 0')).rejects.toMatchObject({ code: '22012' });
  });

  it('prepares a statement with values once on a connection', async () => {
    const { rows } = await database.runTransaction(async (transaction) => {
      await transaction.query('SELECT $1::integer', [1]);
      await transaction.query('SELECT $1::integer', [2]);
      return transaction.query('SELECT statement FROM pg_prepared_statements');
    });

    expect(rows.filter(({ statement }) => statement === 'SELECT $1::integer')).toHaveLength(1);
  });
});

describe('runTransaction', () => {
  it('commits when the operation resolves', async () => {
    await database.runTransaction((transaction) => savePack(transaction, PACK));

    expect(await findPack(database, PACK.id)).toEqual(PACK);
  });

  it('rolls back when the operation rejects', async () => {
    const result = database.runTransaction(async (transaction) => {
      await savePack(transaction, PACK);
      throw new Error('operation failed');
    });

    await expect(result).rejects.toThrow('operation failed');
    expect(await findPack(database, PACK.id)).toBeUndefined();
  });

  it('reports a connection lost between statements as unavailable', async () => {
    const result = database.runTransaction(async (transaction) => {
      await startOutage();
      await savePack(transaction, PACK);
    });

    await expect(result).rejects.toThrow(DatabaseUnavailableError);
  });

  it('keeps the cause of a connection lost during a statement', async () => {
    const result = database.runTransaction((transaction) =>
      transaction.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    );

    await expect(result).rejects.toMatchObject({ cause: { code: ADMIN_SHUTDOWN_SQLSTATE } });
  });

  it('rolls back after a statement timeout', async () => {
    const result = database.runTransaction(async (transaction) => {
      await savePack(transaction, PACK);
      await transaction.query('SET LOCAL statement_timeout = 10');
      await transaction.query('SELECT pg_sleep(5)');
    });

    await expect(result).rejects.toThrow();
    expect(await findPack(database, PACK.id)).toBeUndefined();
  });

  it('reports a statement timeout as unavailable', async () => {
    const result = database.runTransaction(async (transaction) => {
      await transaction.query('SET LOCAL statement_timeout = 10');
      await transaction.query('SELECT pg_sleep(5)');
    });

    await expect(result).rejects.toThrow(DatabaseUnavailableError);
  });
});

describe('DatabaseUnavailableError', () => {
  it.each([
    'postgres://tawny:secret@db.test:5433/tawny',
    'postgres://db.test:5433/tawny?password=secret',
  ])('names the address of %s without its password', (databaseUrl) => {
    const error = new DatabaseUnavailableError(databaseUrl, new Error('refused'));

    expect(error.message).toBe('PostgreSQL is unavailable at db.test:5433/tawny (DATABASE_URL)');
  });
});
