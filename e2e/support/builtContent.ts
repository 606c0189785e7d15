import { readFileSync } from 'node:fs';

export function readBuiltPack(packId) {
  return JSON.parse(readFileSync(`content/dist/${packId}.pack`, 'utf8'));
}

export function readLessons(courseId) {
  return readBuiltPack(`course-${courseId}`).lessons;
}
