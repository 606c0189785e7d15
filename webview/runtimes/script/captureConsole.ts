import inspect from 'object-inspect';

import type { RunReporter } from '../runReporter';

function formatValue(value: unknown): string {
  return typeof value === 'string' || value instanceof Error ? String(value) : inspect(value);
}

/** Fills placeholders such as %s in the first value, and appends the remaining values. */
function formatLine(values: unknown[]): string {
  const [template = '', ...texts] = values.map(formatValue);
  const filledTemplate = template.replace(/%[sdifoO]/g, (match) => texts.shift() ?? match);
  return `${[filledTemplate, ...texts].join(' ')}\n`;
}

/** Sends `console` and `alert` to the run's output. */
export function captureConsole(reporter: RunReporter): void {
  const writeStdout = (...values: unknown[]): void =>
    reporter.writeText('stdout', formatLine(values));
  const writeStderr = (...values: unknown[]): void =>
    reporter.writeText('stderr', formatLine(values));
  Object.assign(console, {
    log: writeStdout,
    info: writeStdout,
    debug: writeStdout,
    dir: writeStdout,
    table: writeStdout,
    warn: writeStderr,
    error: writeStderr,
  });
  Object.assign(self, { alert: writeStdout });
}

/** Writes an uncaught error, and returns its innermost line in the script at `scriptUrl`. */
export function printError(
  reporter: RunReporter,
  error: unknown,
  scriptUrl: string,
): number | undefined {
  reporter.writeText('stderr', formatLine([error]));
  const position = error instanceof Error ? error.stack?.split(`${scriptUrl}:`)[1] : undefined;
  return Number.parseInt(position ?? '', 10) || undefined;
}
