import { createLessonIndex, LESSON_INDEX_PACK } from '@tawny/domain/search';

import { CURRICULUM_DIRECTORY, loadCurriculum } from '../catalogue/loadCurriculum';
import { LESSONS_DIRECTORY, loadCourses } from '../lessons/loadCourses';
import { createPack, type PackBuilder } from '../packs/packBuilder';

/** Like the catalogue, the index spans all courses, so checking a single course skips it. */
export const lessonIndexBuilder: PackBuilder = {
  sourcePaths: [CURRICULUM_DIRECTORY],
  async buildPacks(context) {
    const { subjects } = await loadCurriculum(context);
    const lessons = (await loadCourses(context)).flatMap((course) => {
      const subjectName = subjects.find(({ id }) => id === course.subjectId)?.name ?? '';
      return course.lessons.map((lesson) => ({ ...lesson, topics: [subjectName, course.title] }));
    });
    const index = createLessonIndex(lessons);
    return {
      packs: [createPack(LESSON_INDEX_PACK, index, LESSONS_DIRECTORY)],
      summaryLines: [`Search terms: ${Object.keys(index.postings).length}`],
    };
  },
};
