import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import writeFileAtomic from 'write-file-atomic';

const ENCODING_BY_BYTE_ORDER_MARK: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

/** Returns NFC text with LF line ends and no byte-order mark. Invalid bytes become U+FFFD. */
export function readText(path: string): string {
  const bytes = readFileSync(path);
  const encoding = ENCODING_BY_BYTE_ORDER_MARK[bytes.toString('hex', 0, 2)] ?? 'utf-8';
  return new TextDecoder(encoding).decode(bytes).replace(/\r\n?/g, '\n').normalize('NFC');
}

/** Returns the sorted names in `directory`, without hidden files. A missing directory is empty. */
export function listDirectory(directory: string): string[] {
  const names = existsSync(directory) ? readdirSync(directory) : [];
  return names.filter((name) => !name.startsWith('.')).sort();
}

/** Replaces the file atomically, so that a concurrent run never reads part of it. */
export function writeOutputFile(path: string, data: string | Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileAtomic.sync(path, data, { fsync: false });
}
