import { execFileSync } from 'node:child_process';

/** Runs an installed package's executable and returns its standard output. Throws on failure. */
export function runCommand(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
