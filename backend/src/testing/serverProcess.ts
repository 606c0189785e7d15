import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { onTestFinished, vi } from 'vitest';

import { TEST_JWT_SECRET } from './testAccount';

const MAIN_PATH = fileURLToPath(new URL('../main.ts', import.meta.url));
const LOG_ENTRY_TIMEOUT_MS = 50_000;

/** Valid values for every required variable but DATABASE_URL. */
export const REQUIRED_TEST_VARIABLES = {
  JWT_SECRET: TEST_JWT_SECRET,
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'hello@tawny.test',
};

/** Runs the production entry point on a free port. It inherits no variable from this process. */
export function spawnServer(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    env: { PORT: '0', SANDBOX_JAVA_POOL_SIZE: '0', ...REQUIRED_TEST_VARIABLES, ...environment },
  });
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]);
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  function waitForLogEntry(message) {
    return vi.waitUntil(() => logEntries.find(({ msg }) => msg === message), LOG_ENTRY_TIMEOUT_MS);
  }

  async function waitForPort() {
    const { address } = await waitForLogEntry('API listening');
    return address.port;
  }

  async function waitForExit() {
    const [[exitCode], stderr] = await exit;
    return { exitCode, stderr };
  }

  return { sendSignal: (signal) => child.kill(signal), waitForLogEntry, waitForPort, waitForExit };
}
