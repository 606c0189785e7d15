import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Tinypool } from 'tinypool';

import { bundleModule } from './bundleModule';
import { openCacheEntry } from './cacheEntries';
import { REPOSITORY_DIRECTORY } from './lockfile';
import { writeOutputFile } from '../sources/files';

/** Below this count, loading the libraries in each worker takes longer than the workers save. */
export const MIN_PARALLEL_INPUT_COUNT = 40;
/** Inside the workspace, so that a bundle resolves the same packages as its sources. */
const BUNDLE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'content-compiler/node_modules/.cache/jobs');

/** A pure function from JSON data to JSON data. */
export interface Job<Input, Output> {
  /** The module that exports `processInput` under its own name. Its code is in the cache key. */
  moduleUrl: string;
  processInput(input: Input): Promise<Output>;
  /** Replaces `MIN_PARALLEL_INPUT_COUNT` for a job whose inputs each take long. */
  minParallelInputCount?: number;
}

/** The workers run a bundle, which is much faster than loading the sources through tsx. */
function createPool(moduleUrl: string, exportName: string, taskCount: number): Tinypool {
  const bundlePath = join(BUNDLE_DIRECTORY, `${exportName}.mjs`);
  writeOutputFile(bundlePath, bundleModule(moduleUrl).code);
  const workerCount = Math.min(availableParallelism(), taskCount);
  return new Tinypool({
    filename: pathToFileURL(bundlePath).href,
    name: exportName,
    runtime: 'child_process',
    // A worker would otherwise inherit `--import tsx`, which slows the loading of every library.
    execArgv: [],
    minThreads: workerCount,
    maxThreads: workerCount,
  });
}

/** Returns the output for each input, by cache entry name. Many cache misses run on all cores. */
export async function runCachedJob<Input, Output>(
  { moduleUrl, processInput, minParallelInputCount = MIN_PARALLEL_INPUT_COUNT }: Job<Input, Output>,
  inputByName: Map<string, Input>,
  cacheDirectory: string,
): Promise<Map<string, Output>> {
  const tasks = [...inputByName].map(([name, input]) => {
    const { codeHash } = bundleModule(moduleUrl);
    const entry = openCacheEntry<Output>(cacheDirectory, name, codeHash, input);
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

  if (uncachedTasks.length < minParallelInputCount) {
    for (const task of uncachedTasks) {
      await completeTask(task, processInput(task.input));
    }
  } else {
    const pool = createPool(moduleUrl, processInput.name, uncachedTasks.length);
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
