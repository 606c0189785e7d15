import { type Catalogue, describeCoursePack, type Lesson, type PackDescriptor } from '../content';
import type { LessonIndex } from '../search';

/** One version of the content: the app's packs, or those published on the server. */
export interface LessonLibrary {
  catalogue: Catalogue;
  index: LessonIndex;
  readPack<Pack>(descriptor: PackDescriptor<Pack>): Promise<Pack>;
}

export async function readLesson(
  { catalogue, readPack }: LessonLibrary,
  lessonId: string,
): Promise<Lesson | undefined> {
  const summary = catalogue.findLesson(lessonId);
  if (!summary) return undefined;

  const { lessons } = await readPack(describeCoursePack(summary.course.id));
  return lessons.find(({ id }) => id === lessonId);
}
