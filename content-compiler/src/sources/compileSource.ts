import { hash } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import type { BuildContext } from './buildContext';
import type { Diagnostic } from './diagnostics';
import { readText, writeOutputFile } from './files';
import { parseSource, type SourceNode } from './SourceNode';

const MAX_SOURCE_BYTE_COUNT = 500_000;

interface CacheEntry<Result> {
  key: string;
  result?: Result;
  diagnostics: Diagnostic[];
}

function readCacheEntry<Result>(cachePath: string): CacheEntry<Result> | undefined {
  try {
    return JSON.parse(readFileSync(cachePath, 'utf8'));
  } catch {
    // A missing or truncated entry is a cache miss.
    return undefined;
  }
}

function findEncodingProblems(file: string, text: string): Diagnostic[] {
  const lineIndex = text.split('\n').findIndex((line) => line.includes('\uFFFD'));
  const message = 'invalid UTF-8; save the file as UTF-8';
  return lineIndex < 0 ? [] : [{ file, line: lineIndex + 1, message }];
}

/**
 * Compiles one YAML file of the content directory and adds its diagnostics to `context`.
 * The result is cached by `file`, so it must be JSON data that depends on no other content file.
 */
export async function compileSource<Result>(
  context: BuildContext,
  file: string,
  compile: (root: SourceNode) => Result | Promise<Result>,
): Promise<Result | undefined> {
  const path = join(context.contentDirectory, file);
  if (!existsSync(path) || statSync(path).size > MAX_SOURCE_BYTE_COUNT) {
    const message = `expected an existing file of at most ${MAX_SOURCE_BYTE_COUNT} bytes`;
    context.diagnostics.push({ file, line: 1, message });
    return undefined;
  }

  const text = readText(path);
  const key = hash('sha256', context.compilerHash + text);
  const cachePath = join(context.cacheDirectory, `${file}.json`);
  let entry = readCacheEntry<Result>(cachePath);
  if (entry?.key !== key) {
    const diagnostics = findEncodingProblems(file, text);
    entry = { key, result: await compile(parseSource(file, text, diagnostics)), diagnostics };
    writeOutputFile(cachePath, JSON.stringify(entry));
  }
  context.diagnostics.push(...entry.diagnostics);
  return entry.result;
}
