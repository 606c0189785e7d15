import { type Diagnostic, formatDiagnostics } from '../sources/diagnostics';

const PROBLEM_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

export class UsageError extends Error {}

function isUsageError(error: unknown): error is Error {
  const isArgumentError =
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
  return isArgumentError || error instanceof UsageError;
}

/** Runs `command`, prints the diagnostics that it returns, and sets the exit code. */
export async function runCommand(command: () => Promise<Diagnostic[]>): Promise<void> {
  try {
    const lines = formatDiagnostics(await command());
    if (lines.length > 0) {
      console.error([...lines, `Problems: ${lines.length}`].join('\n'));
      process.exitCode = PROBLEM_EXIT_CODE;
    }
  } catch (error) {
    if (!isUsageError(error)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = USAGE_EXIT_CODE;
  }
}
