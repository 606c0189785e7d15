import { CATALOGUE_PACK } from '@tawny/domain/content';
import { LESSON_INDEX_PACK } from '@tawny/domain/search';

import type { Pack } from './packBuilder';
import type { Diagnostic } from '../sources/diagnostics';

/** Every pack is bundled with the app. */
const MAX_TOTAL_BYTE_COUNT = 40_000_000;
/** A screen parses a whole pack when it opens. */
const MAX_PACK_BYTE_COUNT = 1_000_000;
/** These packs cover every lesson, so a limit on their size would limit the lesson count. */
const UNLIMITED_PACK_IDS = [CATALOGUE_PACK.id, LESSON_INDEX_PACK.id];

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
    ...packs
      .filter(({ id }) => !UNLIMITED_PACK_IDS.includes(id))
      .flatMap(({ id, bytes, sourcePath }) =>
        lintSize(sourcePath, `pack "${id}"`, bytes.length, MAX_PACK_BYTE_COUNT),
      ),
    ...lintTotalSize(packs, 'all packs', MAX_TOTAL_BYTE_COUNT),
  ];
}

export function summarizePacks(packs: Pack[]): string {
  return `${packs.length} (${(countBytes(packs) / 1e6).toFixed(2)} MB)`;
}
