import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import { installWasmFiles } from '../installWasmFiles';
import { startLimits } from '../runLimits';
import type { RunReporter } from '../runReporter';
import { serveRuns } from '../serveRuns';

const INSTRUCTIONS_PER_LIMIT_CHECK = 10_000;
const LEADING_TRIVIA_PATTERN = /^(?:[\s;]|--.*|\/\*[^]*?(?:\*\/|$))*/;
const DATA_CHANGE_PATTERN = /^(insert|update|delete)\b/i;
const RESULT_CODE_PATTERN = /^(SQLITE_\w+: )?(sqlite3 result code \d+: )?/;

interface Statement {
  sql: string;
  /** The index in the source of the statement's first token. */
  offset: number;
}

function splitStatements({ capi }: Sqlite3Static, source: string): Statement[] {
  const statements: Statement[] = [];
  let startIndex = 0;
  for (const { index } of source.matchAll(/;|$/g)) {
    const text = source.slice(startIndex, index + 1);
    if (index === source.length || capi.sqlite3_complete(text)) {
      const sql = text.replace(LEADING_TRIVIA_PATTERN, '');
      if (sql !== '') statements.push({ sql, offset: startIndex + text.length - sql.length });
      startIndex = index + 1;
    }
  }
  return statements;
}

function* readRows(query: PreparedStatement): Generator<(string | null)[]> {
  while (query.step()) {
    yield Array.from({ length: query.columnCount }, (_value, index) => query.getString(index));
  }
}

function executeStatement(database: Database, sql: string, reporter: RunReporter): void {
  const query = database.prepare(sql);
  if (query.columnCount > 0) {
    reporter.writeTable(query.getColumnNames(), readRows(query));
  } else {
    const previousChangeCount = database.changes(true);
    query.step();
    const rowCount = database.changes(true) - previousChangeCount;
    if (rowCount > 0 || DATA_CHANGE_PATTERN.test(sql)) {
      reporter.writeText('stdout', `Rows changed: ${rowCount}\n`);
    }
  }
  query.finalize();
}

/** `errorByteOffset` is relative to the statement, and -1 when the error has no token. */
function getErrorLine(source: string, { sql, offset }: Statement, errorByteOffset: number): number {
  const precedingBytes = new TextEncoder().encode(sql).subarray(0, Math.max(0, errorByteOffset));
  return (source.slice(0, offset) + new TextDecoder().decode(precedingBytes)).split('\n').length;
}

serveRuns(async (files) => {
  installWasmFiles(files);
  const sqlite = await initializeSqlite();

  return ({ source, stdin }, reporter) => {
    const database = new sqlite.oo1.DB(':memory:');
    const findExceededLimit = startLimits(reporter);
    const shouldInterrupt = (): number => Number(findExceededLimit() !== undefined);
    sqlite.capi.sqlite3_progress_handler(
      database,
      INSTRUCTIONS_PER_LIMIT_CHECK,
      shouldInterrupt,
      0,
    );
    if (stdin) database.exec(stdin);

    for (const statement of splitStatements(sqlite, source)) {
      try {
        executeStatement(database, statement.sql, reporter);
      } catch (error) {
        if (findExceededLimit()) break;
        const message = error instanceof Error ? error.message : String(error);
        reporter.writeText('stderr', message.replace(RESULT_CODE_PATTERN, ''));
        const errorByteOffset = sqlite.capi.sqlite3_error_offset(database);
        return { status: 'error', errorLine: getErrorLine(source, statement, errorByteOffset) };
      }
      if (findExceededLimit()) break;
    }
    return { status: findExceededLimit() ?? 'success' };
  };
});
