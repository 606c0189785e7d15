import type { OwlRequest } from '@tawny/domain/api';
import { type LessonLibrary, type OwlFocus, readLesson } from '@tawny/domain/owl';

import { ApiError } from '../apiError';

/** Looks up what `request` refers to in the server's own packs. */
export async function resolveOwlFocus(
  library: LessonLibrary,
  request: OwlRequest,
): Promise<OwlFocus | undefined> {
  const { context, lessonId, stepId, sourceCode, isChecked } = request;
  if (context === 'free') {
    return undefined;
  }
  if (sourceCode !== undefined) {
    return { exercise: { sourceCode }, isChecked };
  }
  if (!lessonId || !stepId) {
    throw new ApiError(
      'invalid_request',
      'context "lesson" requires lessonId and stepId, or sourceCode',
    );
  }
  const lesson = await readLesson(library, lessonId);
  const step = lesson?.steps.find(({ id }) => id === stepId);
  if (!step) {
    throw new ApiError('not_found', `No step has lessonId "${lessonId}" and stepId "${stepId}"`);
  }
  return { lessonId, body: step.body, task: step.task, isChecked };
}
