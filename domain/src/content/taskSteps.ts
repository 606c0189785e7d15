import type { Lesson, Step } from './lessonSchema';
import type { Task } from './taskSchema';

export type TaskStep = Step & { task: Task };

export function listTaskSteps(lesson: Lesson): TaskStep[] {
  return lesson.steps.filter((step): step is TaskStep => step.task !== undefined);
}
