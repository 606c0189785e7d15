import type { Step, Task } from '@tawny/domain/content';

export function listTasks(lessons: { steps: Step[] }[]): Task[] {
  return lessons.flatMap(({ steps }) => steps.flatMap(({ task }) => task ?? []));
}
