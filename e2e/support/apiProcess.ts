import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { expect } from '@playwright/test';

import {
  DEV_DATABASE_URL,
  queryMaintenanceDatabase,
  replaceDatabaseName,
} from '../../dev/backend/devDatabase';

const OUTPUT_TIMEOUT_MS = 60_000;

/** Runs dev/server.ts on a free port with a database of its own. */
export async function startApiProcess() {
  const databaseName = `tawny_flow_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, databaseName);
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      SANDBOX_JAVA_POOL_SIZE: '0',
      DATABASE_URL: databaseUrl,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const outputLines = [];
  createInterface(child.stdout).on('line', (line) => outputLines.push(line));

  /** Returns a function that waits for a line that the server prints after this call. */
  function recordOutput() {
    const startIndex = outputLines.length;
    return async function waitForLine(pattern) {
      const findLine = () => outputLines.slice(startIndex).find((line) => pattern.test(line));
      await expect
        .poll(findLine, { message: `API output matching ${pattern}`, timeout: OUTPUT_TIMEOUT_MS })
        .toBeDefined();
      return findLine();
    };
  }

  async function stopProcess() {
    child.kill();
    await exit;
    await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${databaseName}`);
  }

  try {
    const waitForLine = recordOutput();
    const { address } = JSON.parse(await waitForLine(/"API listening"/));
    return { port: address.port, recordOutput, stopProcess };
  } catch (error) {
    await stopProcess();
    throw error;
  }
}
