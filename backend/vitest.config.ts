import { defineProject } from 'vitest/config';

/** Covers creating a database or starting a server process on a busy machine. */
const TIMEOUT_MS = 60_000;

export default defineProject({
  test: { name: 'backend', testTimeout: TIMEOUT_MS, hookTimeout: TIMEOUT_MS },
});
