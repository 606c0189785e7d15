import {
  type Catalogue,
  CATALOGUE_PACK,
  createCatalogue,
  describeCoursePack,
  type Lesson,
  type PackDescriptor,
} from '../content';
import { LESSON_INDEX_PACK, type LessonIndex } from '../search';

/** One version of the content: the app's packs, or those published on the server. */
export interface LessonLibrary {
  catalogue: Catalogue;
  index: LessonIndex;
  readPack<Pack>(descriptor: PackDescriptor<Pack>): Promise<Pack>;
}

export async function loadLessonLibrary(
  readPack: LessonLibrary['readPack'],
): Promise<LessonLibrary> {
  return {
    catalogue: createCatalogue(await readPack(CATALOGUE_PACK)),
    index: await readPack(LESSON_INDEX_PACK),
    readPack,
  };
}

export async function readLesson(
  { catalogue, readPack }: Omit<LessonLibrary, 'index'>,
  lessonId: string,
): Promise<Lesson | undefined> {
  const summary = catalogue.findLesson(lessonId);
  if (!summary) return undefined;

  const { lessons } = await readPack(describeCoursePack(summary.course.id));
  return lessons.find(({ id }) => id === lessonId);
}
