import { MAX_PACK_BYTE_COUNT } from '@tawny/domain/content';

import type { Pack } from './packBuilder';
import type { Diagnostic } from '../sources/diagnostics';

/** Every pack is bundled with the app. */
const MAX_TOTAL_BYTE_COUNT = 40_000_000;

function countBytes(packs: Pack[]): number {
  return packs.reduce((sum, { bytes }) => sum + bytes.length, 0);
}

function lintSize(
  file: string,
  name: string,
  byteCount: number,
  maxByteCount: number,
): Diagnostic[] {
  const message = `expected at most ${maxByteCount} bytes in ${name}, received ${byteCount}`;
  return byteCount > maxByteCount ? [{ file, line: 1, message }] : [];
}

export function lintTotalSize(packs: Pack[], name: string, maxByteCount: number): Diagnostic[] {
  return lintSize('dist', name, countBytes(packs), maxByteCount);
}

export function lintPackSizes(packs: Pack[]): Diagnostic[] {
  return [
    ...packs.flatMap(({ id, bytes, sourcePath }) =>
      lintSize(sourcePath, `pack "${id}"`, bytes.length, MAX_PACK_BYTE_COUNT),
    ),
    ...lintTotalSize(packs, 'all packs', MAX_TOTAL_BYTE_COUNT),
  ];
}

export function summarizePacks(packs: Pack[]): string {
  return `${packs.length} (${(countBytes(packs) / 1e6).toFixed(2)} MB)`;
}
