import { readFileSync } from 'node:fs';

import { TASK_TYPES } from '@tawny/domain/content';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';

function readContentFile(path) {
  return parse(readFileSync(new URL(`../../../content/${path}.yaml`, import.meta.url), 'utf8'));
}

function readTemplates(subjectId) {
  return Object.values(readContentFile(`training/${subjectId}`).templates);
}

const SUBJECT_IDS = readContentFile('subjects').map(({ id }) => id);

describe('the training templates in content/', () => {
  it.each(SUBJECT_IDS)('number at least 10 in %s', (subjectId) => {
    expect(readTemplates(subjectId).length).toBeGreaterThanOrEqual(10);
  });

  it.each(SUBJECT_IDS)('include two that the first lesson of %s unlocks', (subjectId) => {
    const course = readContentFile(`curriculum/${subjectId}`).find(({ level }) => level === 1);
    const [firstLessonId] = Object.keys(course.lessons);

    const templates = readTemplates(subjectId).filter(({ lesson }) => lesson === firstLessonId);

    expect(templates.length).toBeGreaterThanOrEqual(2);
  });

  it.each(SUBJECT_IDS)('cover all six task types in %s', (subjectId) => {
    const keys = readTemplates(subjectId).flatMap(Object.keys);

    expect(keys).toEqual(expect.arrayContaining([...TASK_TYPES]));
  });
});
