import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import type { CompiledContent } from './compileContent';
import { listDirectory, writeOutputFile } from '../sources/files';

const PACK_EXTENSION = '.pack';

/** Makes `outputDirectory` match the content, and returns the names of the files it rewrote. */
export function writePacks(
  { packs, manifest }: CompiledContent,
  outputDirectory: string,
): string[] {
  const bytesByName = new Map(packs.map(({ id, bytes }) => [id + PACK_EXTENSION, bytes]));
  // The manifest is written last, so that it never lists a pack that is not there yet.
  bytesByName.set('manifest.json', Buffer.from(JSON.stringify(manifest)));

  const writtenNames: string[] = [];
  for (const [name, bytes] of bytesByName) {
    const path = join(outputDirectory, name);
    if (!existsSync(path) || !readFileSync(path).equals(bytes)) {
      writeOutputFile(path, bytes);
      writtenNames.push(name);
    }
  }
  for (const name of listDirectory(outputDirectory)) {
    if (name.endsWith(PACK_EXTENSION) && !bytesByName.has(name)) {
      rmSync(join(outputDirectory, name), { force: true });
    }
  }
  return writtenNames;
}
