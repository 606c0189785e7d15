import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeOutputFile } from '../sources/files';

interface CacheEntry<Output> {
  /** Returns undefined unless the stored output is for the same code and input. */
  readOutput(): Output | undefined;
  writeOutput(output: Output): void;
}

/** `input` and the output must be JSON data. */
export function openCacheEntry<Output>(
  cacheDirectory: string,
  name: string,
  codeHash: string,
  input: unknown,
): CacheEntry<Output> {
  const path = join(cacheDirectory, `${name}.json`);
  const key = hash('sha256', codeHash + JSON.stringify(input));
  return {
    readOutput() {
      try {
        const entry = JSON.parse(readFileSync(path, 'utf8'));
        return entry.key === key ? entry.output : undefined;
      } catch {
        // A missing or truncated entry is a cache miss.
        return undefined;
      }
    },
    writeOutput: (output) => writeOutputFile(path, JSON.stringify({ key, output })),
  };
}
