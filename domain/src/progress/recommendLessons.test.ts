import { describe, expect, it } from 'vitest';

import { createCatalogue } from '../content';
import { buildCataloguePack, buildCourse, buildProgress, buildSubject } from '../testing';
import { recommendLessons } from './recommendLessons';

const SUBJECT_IDS = ['physics', 'art', 'music', 'history'];

/** Each subject has two courses of two lessons: "art-1a", "art-1b", "art-2a" and "art-2b". */
const CATALOGUE = createCatalogue(
  buildCataloguePack({
    subjects: SUBJECT_IDS.map((id, order) => buildSubject({ id, order })),
    courses: SUBJECT_IDS.flatMap((subjectId) =>
      [`${subjectId}-1`, `${subjectId}-2`].map((id) =>
        buildCourse({ id, subjectId, lessonIds: [`${id}a`, `${id}b`] }),
      ),
    ),
  }),
);

function recommendLessonIds(doneLessonIds: string[], selectedSubjectIds: string[]) {
  const progress = buildProgress({ doneLessonIds });
  return recommendLessons(CATALOGUE, progress, selectedSubjectIds).map(({ id }) => id);
}

describe('recommendLessons', () => {
  it('offers a new learner the first lesson of each selected subject', () => {
    expect(recommendLessonIds([], ['history', 'art'])).toEqual(['art-1a', 'history-1a']);
  });

  it.each([[[]], [['removed-subject']]])('offers three subjects for the selection %j', (ids) => {
    expect(recommendLessonIds([], ids)).toEqual(['physics-1a', 'art-1a', 'music-1a']);
  });

  it('puts the most recently worked course first', () => {
    expect(recommendLessonIds(['art-1a', 'music-2a'], [])).toEqual(['music-2b', 'art-1b']);
  });

  it('adds only the selected subjects that are not started', () => {
    expect(recommendLessonIds(['music-2a'], ['art', 'music'])).toEqual(['music-2b', 'art-1a']);
  });

  it('offers the next course after a complete one', () => {
    expect(recommendLessonIds(['art-1a', 'art-1b'], [])).toEqual(['art-2a']);
  });

  it('offers a started next course once', () => {
    expect(recommendLessonIds(['art-1a', 'art-1b', 'art-2a'], [])).toEqual(['art-2b']);
  });

  it("offers an earlier course after a subject's last one", () => {
    expect(recommendLessonIds(['art-2a', 'art-2b'], [])).toEqual(['art-1a']);
  });

  it('offers other subjects when the selected one is complete', () => {
    const lessonIds = recommendLessonIds(['art-1a', 'art-1b', 'art-2a', 'art-2b'], ['art']);

    expect(lessonIds).toEqual(['physics-1a', 'music-1a', 'history-1a']);
  });

  it('offers nothing when the catalogue is complete', () => {
    const allLessonIds = CATALOGUE.courses.flatMap(({ lessonIds }) => lessonIds);

    expect(recommendLessonIds(allLessonIds, ['art'])).toEqual([]);
  });
});
