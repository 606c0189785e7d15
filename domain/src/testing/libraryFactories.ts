import {
  buildCataloguePack,
  buildCourse,
  buildCoursePack,
  buildGapTask,
  buildLesson,
  buildTaskStep,
  buildTextStep,
} from './contentFactories';
import { createLessonIndex } from '../search';

export const SEARCHABLE_LESSONS = [
  buildLesson({
    id: 'leaves',
    title: 'Green leaves',
    takeaway: 'Leaves turn light into sugar.',
    keywords: ['photosynthesis', 'plant'],
    steps: [buildTaskStep(buildGapTask()), buildTextStep({ body: 'A pigment absorbs red light.' })],
  }),
  buildLesson({
    id: 'scattering',
    title: 'Scattering of light',
    takeaway: 'Air scatters blue light most.',
    keywords: ['sky', 'sunset'],
    steps: [buildTextStep({ body: 'Ångström measured the wavelengths.' })],
  }),
  buildLesson({ keywords: ['gravity', 'acceleration'], steps: [buildTextStep()] }),
];

/** The catalogue, course and index packs of one course with `lessons`, by pack id. */
export function buildLibraryPacks(lessons = SEARCHABLE_LESSONS) {
  const course = buildCourse({
    lessonIds: lessons.map(({ id }) => id),
    lessonTitles: lessons.map(({ title }) => title),
  });
  return {
    catalogue: buildCataloguePack({ courses: [course] }),
    'course-motion': buildCoursePack({ lessons }),
    'lesson-index': createLessonIndex(lessons),
  };
}
