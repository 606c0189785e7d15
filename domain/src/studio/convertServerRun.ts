import type { Run } from './run';
import type { TextBlock } from './runSchemas';
import { OUTPUT_LIMIT_NOTICE, type RunResponse } from '../api';

const END_OF_INPUT_PATTERN = /^EOFError|NoSuchElementException.*\s+at \S*java\.util\.Scanner/m;
const FAILURE_PATTERN = /^Exception in thread|\.java:\d+: error|^\w*Error\b|^Traceback/m;

/**
 * Matches "Main.java:2", "\tat Main.main(Main.java:2" and "Error on line 2". Frames of the JDK do not
 * match, because their module prefix has a slash.
 */
const JAVA_OR_SQL_LINE_PATTERN = /^(?:(?:\tat [^/(]+\()?[^\s/(]+\.java:|Error on line )(\d+)/m;
const PYTHON_LINE_PATTERN = /File "main\.py", line (\d+)/g;

function findErrorLine(stderr: string): number | undefined {
  const match =
    JAVA_OR_SQL_LINE_PATTERN.exec(stderr) ?? [...stderr.matchAll(PYTHON_LINE_PATTERN)].at(-1);
  return match ? Number(match[1]) : undefined;
}

function getStatus({ stderr, timedOut }: RunResponse): Run['status'] {
  if (timedOut) return 'timeout';
  if (stderr.endsWith(OUTPUT_LIMIT_NOTICE)) return 'outputLimit';
  if (END_OF_INPUT_PATTERN.test(stderr)) return 'inputRequired';
  return FAILURE_PATTERN.test(stderr) ? 'error' : 'success';
}

/** The response of `POST /run` has no exit status, so a failure is recognised by its `stderr`. */
export function convertServerRun(response: RunResponse): Run {
  const status = getStatus(response);
  const blocks: TextBlock[] = [
    { kind: 'stdout', text: response.stdout },
    { kind: 'stderr', text: response.stderr.replace(OUTPUT_LIMIT_NOTICE, '') },
  ];
  return {
    status,
    output: blocks.filter(({ text }) => text !== ''),
    errorLine: status === 'error' ? findErrorLine(response.stderr) : undefined,
  };
}
