import { describe, expect, it } from 'vitest';

import { buildCataloguePack, buildCourse, buildSubject } from '../testing';
import { createCatalogue } from './catalogue';

describe('createCatalogue', () => {
  it('omits a subject that has no course', () => {
    const subjects = [buildSubject({ id: 'physics' }), buildSubject({ id: 'art' })];

    const catalogue = createCatalogue(buildCataloguePack({ subjects }));

    expect(catalogue.subjects.map(({ id }) => id)).toEqual(['physics']);
  });

  it('sorts subjects by order', () => {
    const subjects = [buildSubject({ id: 'art', order: 2 }), buildSubject({ id: 'physics' })];
    const courses = subjects.map(({ id }) => buildCourse({ id, subjectId: id }));

    const catalogue = createCatalogue(buildCataloguePack({ subjects, courses }));

    expect(catalogue.subjects.map(({ id }) => id)).toEqual(['physics', 'art']);
  });

  it('resolves a lesson id to its title, index, course and subject', () => {
    const catalogue = createCatalogue(buildCataloguePack());

    expect(catalogue.findLesson('acceleration')).toMatchObject({
      title: 'Lesson 2',
      index: 1,
      course: { id: 'motion' },
      subject: { id: 'physics' },
    });
  });

  it('returns undefined for an unknown lesson id', () => {
    const catalogue = createCatalogue(buildCataloguePack());

    expect(catalogue.findLesson('removed-lesson')).toBeUndefined();
  });
});
