import { loadCurriculum } from '../catalogue/loadCurriculum';
import type { BuildContext } from '../sources/buildContext';
import type { SourceLocation } from '../sources/diagnostics';

/** Reports each of `lessonIds` that the curriculum lacks at `location`. */
export async function checkLessonIds(
  context: BuildContext,
  lessonIds: string[],
  location: SourceLocation,
): Promise<void> {
  const curriculum = await loadCurriculum(context);
  for (const lessonId of lessonIds.filter((id) => !curriculum.lessonIds.has(id))) {
    context.diagnostics.push({ ...location, message: `no lesson has the id "${lessonId}"` });
  }
}
