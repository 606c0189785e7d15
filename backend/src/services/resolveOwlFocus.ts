import type { OwlRequest } from '@tawny/domain/api';
import { type LessonLibrary, type OwlFocus, readLesson } from '@tawny/domain/owl';
import { describeTrainingPack, generateTask, type TrainingTemplate } from '@tawny/domain/training';

import { ApiError } from '../apiError';

async function readTemplate(
  { catalogue, readPack }: LessonLibrary,
  templateId: string,
): Promise<TrainingTemplate> {
  const subject = catalogue.subjects.find(({ id }) => templateId.startsWith(`${id}-`));
  const pack = subject && (await readPack(describeTrainingPack(subject.id)));
  const template = pack?.templates.find(({ id }) => id === templateId);
  if (!template) {
    throw new ApiError('not_found', `No template has templateId "${templateId}"`);
  }
  return template;
}

/** Looks up what `request` refers to in the server's own packs. */
export async function resolveOwlFocus(
  library: LessonLibrary,
  request: OwlRequest,
): Promise<OwlFocus | undefined> {
  const { context, lessonId, stepId, templateId, seed, sourceCode, isChecked } = request;
  if (context === 'free') {
    return undefined;
  }
  if (sourceCode !== undefined) {
    return { exercise: { sourceCode }, isChecked };
  }
  if (templateId !== undefined && seed !== undefined) {
    const template = await readTemplate(library, templateId);
    return { lessonId: template.lessonId, task: generateTask(template, seed), isChecked };
  }
  if (!lessonId || !stepId) {
    throw new ApiError(
      'invalid_request',
      'context "lesson" requires lessonId and stepId, templateId and seed, or sourceCode',
    );
  }
  const lesson = await readLesson(library, lessonId);
  const step = lesson?.steps.find(({ id }) => id === stepId);
  if (!step) {
    throw new ApiError('not_found', `No step has lessonId "${lessonId}" and stepId "${stepId}"`);
  }
  return { lessonId, body: step.body, task: step.task, isChecked };
}
