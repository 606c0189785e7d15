import { readFileSync } from 'node:fs';

/** The same relative path is valid from src/ and from the bundle in dist/. */
export function readLauncher(fileName: string): string {
  return readFileSync(new URL(`../launchers/${fileName}`, import.meta.url), 'utf8');
}
