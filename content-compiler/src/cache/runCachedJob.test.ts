import { describe, expect, it } from 'vitest';

import { MIN_PARALLEL_INPUT_COUNT, runCachedJob } from './runCachedJob';
import { createContentFixture } from '../testing/contentFixture';
import { ECHO_JOB } from '../testing/echoJob';

const MANY_INPUTS = Array.from({ length: MIN_PARALLEL_INPUT_COUNT }, (_value, index) => index);

async function runEchoJob(inputs, { cacheDirectory } = createContentFixture()) {
  const inputByName = new Map(inputs.map((input, index) => [`entry-${index}`, input]));
  return [...(await runCachedJob(ECHO_JOB, inputByName, cacheDirectory)).values()];
}

describe('runCachedJob', () => {
  it('reuses the output of an unchanged input', async () => {
    const options = createContentFixture();
    const expected = await runEchoJob(['same'], options);

    expect(await runEchoJob(['same'], options)).toEqual(expected);
  });

  it('runs a changed input again', async () => {
    const options = createContentFixture();
    await runEchoJob(['old'], options);

    expect(await runEchoJob(['new'], options)).toMatchObject([{ input: 'new' }]);
  });

  it('runs many inputs in worker processes', async () => {
    const [{ processId }] = await runEchoJob(MANY_INPUTS);

    expect(processId).not.toBe(process.pid);
  });

  it("runs few inputs in worker processes from the job's own minimum", async () => {
    const job = { ...ECHO_JOB, minParallelInputCount: 1 };
    const { cacheDirectory } = createContentFixture();

    const outputs = await runCachedJob(job, new Map([['entry', 'slow']]), cacheDirectory);

    expect(outputs.get('entry').processId).not.toBe(process.pid);
  });

  it('keeps the order of many inputs', async () => {
    const outputs = await runEchoJob(MANY_INPUTS);

    expect(outputs.map(({ input }) => input)).toEqual(MANY_INPUTS);
  });

  it("rejects with a worker's error", async () => {
    await expect(runEchoJob(['invalid', ...MANY_INPUTS])).rejects.toThrow('"invalid" is rejected');
  });
});
