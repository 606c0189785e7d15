import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The output of `npm run content:build`. */
const PACK_DIRECTORY = 'content/dist';

export function readBuiltPack(packId) {
  return JSON.parse(readFileSync(path.join(PACK_DIRECTORY, `${packId}.pack`), 'utf8'));
}

/** Returns the packs whose ids start with `idPrefix`, by id. */
export function readBuiltPacks(idPrefix) {
  const packIds = readdirSync(PACK_DIRECTORY)
    .filter((fileName) => fileName.startsWith(idPrefix))
    .map((fileName) => path.basename(fileName, '.pack'));
  return Object.fromEntries(packIds.map((packId) => [packId, readBuiltPack(packId)]));
}

export function readLessons(courseId) {
  return readBuiltPack(`course-${courseId}`).lessons;
}
