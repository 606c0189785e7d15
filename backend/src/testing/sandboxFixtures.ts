import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { afterAll, beforeEach } from 'vitest';

import { SILENT_LOGGER } from './testDatabase';
import { createCodeRunner } from '../sandbox/codeRunner';

/** The real sandbox. Without its prerequisites the tests skip, except in CI, where they fail. */
export function setUpCodeRunner(environment = {}) {
  const runner = createCodeRunner(
    { ...process.env, SANDBOX_JAVA_POOL_SIZE: '0', ...environment },
    SILENT_LOGGER,
  );
  beforeEach(async ({ skip }) => {
    const error = await runner.startupError;
    if (error && process.env.CI) throw error;
    skip(error !== undefined, `needs bubblewrap, Python and a JDK: ${error}`);
  });
  afterAll(() => runner.close());
  return runner;
}

export function wrapInJavaMain(statements) {
  return `public class Main { public static void main(String[] args) throws Exception {\n${statements}\n} }`;
}

function listChildPids(pid) {
  return readdirSync(`/proc/${pid}/task`).flatMap(
    (taskId) => readFileSync(`/proc/${pid}/task/${taskId}/children`, 'utf8').match(/\d+/g) ?? [],
  );
}

export function listDescendantPids(pid = process.pid) {
  return listChildPids(pid).flatMap((childPid) => [childPid, ...listDescendantPids(childPid)]);
}

export function isProcessPresent(pid) {
  return existsSync(`/proc/${pid}`);
}
