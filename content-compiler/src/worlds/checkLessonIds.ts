import { loadCurriculum } from '../catalogue/loadCurriculum';
import type { BuildContext } from '../sources/buildContext';
import type { SourceLocation } from '../sources/diagnostics';

/** Reports each of `lessonIds` that the curriculum lacks at `location`. */
export async function checkLessonIds(
  context: BuildContext,
  lessonIds: string[],
  location: SourceLocation,
): Promise<void> {
  const { courses } = await loadCurriculum(context);
  const knownIds = new Set(courses.flatMap(({ lessons }) => lessons.map(([id]) => id)));
  for (const lessonId of lessonIds.filter((id) => !knownIds.has(id))) {
    context.diagnostics.push({ ...location, message: `no lesson has the id "${lessonId}"` });
  }
}
