import {
  buildCataloguePack,
  buildCourse,
  buildProgress,
  buildSubject,
} from '@tawny/domain/testing';

import { createTestServices } from './createTestServices';

const MOTION_COURSE = buildCourse();

const CATALOGUE = buildCataloguePack({
  subjects: [
    buildSubject(),
    buildSubject({ id: 'history', name: 'History', order: 2 }),
    buildSubject({ id: 'music', name: 'Music', order: 3 }),
    buildSubject({ id: 'botany', name: 'Botany', order: 4 }),
  ],
  courses: [
    MOTION_COURSE,
    buildCourse({
      id: 'energy',
      title: 'Energy and heat',
      level: 2,
      goal: 'Follow energy as it changes form.',
      lessonIds: ['work'],
      lessonTitles: ['Work'],
    }),
    buildCourse({
      id: 'egypt',
      subjectId: 'history',
      title: 'Ancient Egypt',
      lessonIds: ['nile'],
      lessonTitles: ['The Nile'],
    }),
    buildCourse({
      id: 'rhythm',
      subjectId: 'music',
      title: 'Rhythm',
      lessonIds: ['beat'],
      lessonTitles: ['The beat'],
    }),
  ],
});

export const MOTION_LESSON_IDS = MOTION_COURSE.lessonIds;
export const ALL_LESSON_IDS = CATALOGUE.courses.flatMap((course) => course.lessonIds);

/**
 * Fake services with two physics courses, one course each in history and music, and none in botany.
 * Options other than `settings` and `sessions` are passed to `buildProgress`.
 */
export function createLearnerServices({ settings = {}, sessions = [], ...progressOptions } = {}) {
  return createTestServices({
    packs: { catalogue: CATALOGUE },
    stores: { settings, lessonSessions: { sessions }, progress: buildProgress(progressOptions) },
  });
}
