import { Client, DatabaseError, Pool, type QueryResult, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 3000;
const STATEMENT_TIMEOUT_MS = 8000;
/** Applies when the server cannot report its statement timeout, as in a network partition. */
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000;
/** SQLSTATE classes: connection exception, insufficient resources and operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

/** The pool or an open transaction. Repository functions accept either. */
export interface Queryable {
  /** With `values`, `sql` must be constant: each connection prepares it once and keeps it. */
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<QueryResult<Row>>;
}

export interface Database extends Queryable {
  /** Commits when `operation` resolves and rolls back when it rejects. */
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';

  constructor(databaseUrl: string, cause: unknown) {
    const { host, pathname } = new URL(databaseUrl);
    // A host with several addresses fails with an AggregateError, whose own message is empty.
    super(`PostgreSQL is unavailable at ${host}${pathname} (DATABASE_URL)`, {
      cause: cause instanceof AggregateError ? cause.errors.at(-1) : cause,
    });
  }
}

function isStatementError(error: unknown): boolean {
  return error instanceof DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
}

/** Connects on demand, so the pool recovers by itself after PostgreSQL restarts. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool repeats idle clients' events.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'PostgreSQL connection lost'));
  });

  const statementNameBySql = new Map<string, string>();
  function getStatementName(sql: string): string {
    const name = statementNameBySql.get(sql) ?? `statement_${statementNameBySql.size}`;
    statementNameBySql.set(sql, name);
    return name;
  }

  async function runWithConnection<Result>(
    operation: (connection: Queryable) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailableError(databaseUrl, error);
    });
    let connectionError: DatabaseUnavailableError | undefined;
    function rethrowQueryError(error: unknown): never {
      if (isStatementError(error)) {
        throw error;
      }
      connectionError = new DatabaseUnavailableError(databaseUrl, error);
      throw connectionError;
    }
    try {
      return await operation({
        // On a failed connection, ROLLBACK would wait for a second timeout and replace the cause.
        query: (sql, values) =>
          connectionError
            ? Promise.reject(connectionError)
            : client
                .query({ name: values && getStatementName(sql), text: sql, values })
                .catch(rethrowQueryError),
      });
    } finally {
      // With an error the pool closes the connection, which rolls back its transaction.
      client.release(connectionError);
    }
  }

  return {
    query: (sql, values) => runWithConnection((connection) => connection.query(sql, values)),
    runTransaction: (operation) =>
      runWithConnection((connection) => runInTransaction(connection, operation)),
    close: () => pool.end(),
  };
}

async function runInTransaction<Result>(
  connection: Queryable,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  await connection.query('BEGIN');
  try {
    const result = await operation(connection);
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    await connection.query('ROLLBACK');
    throw error;
  }
}

/** Opens a connection outside the pool, without its statement timeout, for administrative work. */
export async function runWithDedicatedClient<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(databaseUrl, error);
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
