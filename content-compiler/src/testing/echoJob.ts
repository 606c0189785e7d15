import { randomUUID } from 'node:crypto';

export async function echoInput(input) {
  if (input === 'invalid') {
    throw new RangeError(`input "${input}" is rejected`);
  }
  return { input, processId: process.pid, runId: randomUUID() };
}

export const ECHO_JOB = { moduleUrl: import.meta.url, processInput: echoInput };
