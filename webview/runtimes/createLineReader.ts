import type { RunReporter } from './runReporter';

/** Returns a function that reads and echoes the next line, or returns undefined after the last. */
export function createLineReader(
  stdin: string | undefined,
  reporter: RunReporter,
): () => string | undefined {
  const lines = stdin ? stdin.replace(/\r?\n$/, '').split(/\r?\n/) : [];
  return () => {
    const line = lines.shift();
    if (line !== undefined) reporter.writeText('stdin', `${line}\n`);
    return line;
  };
}
