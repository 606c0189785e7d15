import { availableParallelism } from 'node:os';

import { Tinypool } from 'tinypool';

import { openCacheEntry } from './cacheEntries';
import { hashModule } from './hashModule';

/** Below this count, loading the libraries in each worker takes longer than the workers save. */
export const MIN_PARALLEL_INPUT_COUNT = 40;

/** A pure function from JSON data to JSON data. */
export interface Job<Input, Output> {
  /** The module that exports `run` under the function's own name. Its code is in the cache key. */
  moduleUrl: string;
  run(input: Input): Promise<Output>;
}

/** The workers are processes, because tsx does not load TypeScript in Node 20's worker threads. */
function createPool(moduleUrl: string, exportName: string): Tinypool {
  return new Tinypool({
    filename: moduleUrl,
    name: exportName,
    runtime: 'child_process',
    execArgv: ['--import', 'tsx'],
    minThreads: availableParallelism(),
    maxThreads: availableParallelism(),
  });
}

/** Returns the output for each input, by cache entry name. Many cache misses run on all cores. */
export async function runCachedJob<Input, Output>(
  { moduleUrl, run }: Job<Input, Output>,
  inputByName: Map<string, Input>,
  cacheDirectory: string,
): Promise<Map<string, Output>> {
  const tasks = [...inputByName].map(([name, input]) => {
    const entry = openCacheEntry<Output>(cacheDirectory, name, hashModule(moduleUrl), input);
    return { name, input, entry, output: entry.readOutput() };
  });
  const uncachedTasks = tasks.filter(({ output }) => output === undefined);

  async function completeTask(
    task: (typeof tasks)[number],
    result: Promise<Output>,
  ): Promise<void> {
    task.output = await result;
    task.entry.writeOutput(task.output);
  }

  if (uncachedTasks.length < MIN_PARALLEL_INPUT_COUNT) {
    for (const task of uncachedTasks) {
      await completeTask(task, run(task.input));
    }
  } else {
    const pool = createPool(moduleUrl, run.name);
    try {
      await Promise.all(uncachedTasks.map((task) => completeTask(task, pool.run(task.input))));
    } finally {
      await pool.destroy();
    }
  }
  return new Map(
    tasks.flatMap(({ name, output }) => (output === undefined ? [] : [[name, output]])),
  );
}
