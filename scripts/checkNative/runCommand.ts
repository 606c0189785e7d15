import { execFileSync } from 'node:child_process';

interface CommandOptions {
  environment?: Record<string, string>;
  workingDirectory?: string;
}

/** Runs an installed package's executable and returns its standard output. Throws on failure. */
export function runCommand(
  command: string,
  commandArguments: string[],
  { environment, workingDirectory }: CommandOptions = {},
): string {
  return execFileSync(command, commandArguments, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
