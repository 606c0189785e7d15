import { statSync } from 'node:fs';
import { join } from 'node:path';

import type { BuildContext } from './buildContext';
import { type CompiledText, type CompileRoot, compileText, type SourceText } from './compileText';
import { readText } from './files';
import { openCacheEntry } from '../cache/cacheEntries';
import { type Job, runCachedJob } from '../cache/runCachedJob';

const MAX_SOURCE_BYTE_COUNT = 500_000;

function readSource(context: BuildContext, file: string): SourceText | undefined {
  const path = join(context.contentDirectory, file);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile() || stats.size > MAX_SOURCE_BYTE_COUNT) {
    const message = `expected an existing file of at most ${MAX_SOURCE_BYTE_COUNT} bytes`;
    context.diagnostics.push({ file, line: 1, message });
    return undefined;
  }
  return { file, text: readText(path) };
}

/**
 * Compiles one YAML file of the content directory and adds its diagnostics to `context`.
 * The result is cached by `file`, so it must be JSON data that depends on no other content file.
 */
export async function compileSource<Result>(
  context: BuildContext,
  file: string,
  compileRoot: CompileRoot<Result>,
): Promise<Result | undefined> {
  const source = readSource(context, file);
  if (!source) {
    return undefined;
  }
  const { cacheDirectory, compilerHash } = context;
  const entry = openCacheEntry<CompiledText<Result>>(cacheDirectory, file, compilerHash, source);
  let output = entry.readOutput();
  if (!output) {
    output = await compileText(source, compileRoot);
    entry.writeOutput(output);
  }
  context.diagnostics.push(...output.diagnostics);
  return output.result;
}

/** The parallel form of `compileSource`. Returns the results by file, in the order of `files`. */
export async function compileSources<Result>(
  context: BuildContext,
  files: string[],
  job: Job<SourceText, CompiledText<Result>>,
): Promise<Map<string, Result>> {
  const sources = files.flatMap((file) => readSource(context, file) ?? []);
  const sourceByFile = new Map(sources.map((source) => [source.file, source]));
  const resultByFile = new Map<string, Result>();
  for (const [file, output] of await runCachedJob(job, sourceByFile, context.cacheDirectory)) {
    context.diagnostics.push(...output.diagnostics);
    resultByFile.set(file, output.result);
  }
  return resultByFile;
}
