import { MAX_SOURCE_LENGTH, MAX_STDIN_LENGTH } from '@tawny/domain/studio';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createCodeRunner } from '../sandbox/codeRunner';
import { createTestAccount, createTestClient, setUpTestDatabase, SILENT_LOGGER } from '../testing';
import { setUpCodeRunner } from '../testing/sandboxFixtures';

const PROGRAM = { language: 'python', source: 'print(6 * 7)' };
const STUB_RUNNER = { runProgram: async () => ({ stdout: '', stderr: '', timedOut: false }) };

const { database } = setUpTestDatabase();

async function createAccountClient(client) {
  const { headers } = await createTestAccount(database);
  return (body) =>
    client
      .post('/run')
      .set(headers)
      .send({ ...PROGRAM, ...body });
}

function createRunClient(codeRunner) {
  return createAccountClient(createTestClient({ database, codeRunner }));
}

/** Starts two runs of one account that stay active until `finishRuns` is called. */
async function startTwoRuns() {
  let resolveRuns;
  const result = new Promise((resolve) => (resolveRuns = resolve));
  const runProgram = vi
    .fn(STUB_RUNNER.runProgram)
    .mockReturnValueOnce(result)
    .mockReturnValueOnce(result);
  const client = createTestClient({ database, codeRunner: { runProgram } });
  const postRun = await createAccountClient(client);
  const responses = Promise.all([postRun(), postRun()]);
  async function finishRuns() {
    resolveRuns(STUB_RUNNER.runProgram());
    await responses;
  }
  onTestFinished(finishRuns);
  await vi.waitUntil(() => runProgram.mock.calls.length === 2, { timeout: 10_000 });
  return { client, postRun, finishRuns };
}

describe('POST /run', () => {
  it('answers 401 to a guest', async () => {
    const client = createTestClient({ database, codeRunner: STUB_RUNNER });

    expect((await client.post('/run').send(PROGRAM)).status).toBe(401);
  });

  it.each([
    ['language', { language: 'bash' }],
    ['source', { source: 'x'.repeat(MAX_SOURCE_LENGTH + 1) }],
    ['source', { source: undefined }],
    ['stdin', { stdin: 'x'.repeat(MAX_STDIN_LENGTH + 1) }],
  ])('answers 400 and names an invalid %s', async (fieldName, body) => {
    const postRun = await createRunClient(STUB_RUNNER);

    const response = await postRun(body);

    expect(response.status).toBe(400);
    expect(response.body.error.message).toContain(fieldName);
  });

  it('answers 429 to the 21st run in a minute', async () => {
    const postRun = await createRunClient(STUB_RUNNER);

    const responses = await Promise.all(Array.from({ length: 21 }, () => postRun()));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  it.each([
    ['a missing runtime', '/missing/python3'],
    ['a runtime that does not start', '/usr/bin/false'],
  ])('answers 503 when the start-up check finds %s', async (_description, pythonPath) => {
    const postRun = await createRunClient(
      createCodeRunner({ SANDBOX_PYTHON: pythonPath }, SILENT_LOGGER),
    );

    expect((await postRun({ language: 'java' })).status).toBe(503);
  });

  describe('while an account has two active runs', () => {
    it('answers 429 with Retry-After to its third', async () => {
      const { postRun } = await startTwoRuns();

      expect(await postRun()).toMatchObject({ status: 429, headers: { 'retry-after': '5' } });
    });

    it('accepts a run of another account', async () => {
      const { client } = await startTwoRuns();
      const postOtherRun = await createAccountClient(client);

      await postOtherRun().expect(200);
    });

    it('accepts its next run after they finish', async () => {
      const { postRun, finishRuns } = await startTwoRuns();

      await finishRuns();

      await postRun().expect(200);
    });
  });

  describe('with the sandbox', () => {
    const runner = setUpCodeRunner({ SANDBOX_CONCURRENCY: '1', SANDBOX_QUEUE_LENGTH: '1' });

    it.each(['python', ' Python '])(
      'returns the output for the language "%s"',
      async (language) => {
        const postRun = await createRunClient(runner);

        expect((await postRun({ language })).body).toEqual({
          stdout: '42\n',
          stderr: '',
          timedOut: false,
        });
      },
    );

    it('acceptance check 10: an endless Python loop times out', async () => {
      const postRun = await createRunClient(runner);

      const response = await postRun({ source: 'while True: pass' });

      expect(response.body).toEqual({ stdout: '', stderr: '', timedOut: true });
    });

    it('answers 503 with Retry-After while the queue is full', async () => {
      const postRun = await createRunClient(runner);
      const controller = new AbortController();
      const slowProgram = { language: 'python', source: 'import time\ntime.sleep(10)' };
      const slowRuns = Promise.allSettled(
        [1, 2].map(() => runner.runProgram(slowProgram, controller.signal)),
      );

      const response = await postRun();
      controller.abort();
      await slowRuns;

      expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });
    });
  });
});
