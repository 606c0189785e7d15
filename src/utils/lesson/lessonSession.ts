import { listTaskSteps, taskInputSchema } from '@tawny/domain/content';
import type { Lesson, Step } from '@tawny/domain/content';
import { gradeAnswer } from '@tawny/domain/grading';
import { createSeed } from '@tawny/domain/random';
import { z } from 'zod';

const checkedAnswerSchema = z.object({
  input: taskInputSchema,
  status: z.enum(['correct', 'incorrect']),
});

/** One attempt at a lesson. It refers to steps by id, so it survives content updates. */
export const lessonSessionSchema = z.object({
  lessonId: z.string(),
  scope: z.enum(['lesson', 'tasks']),
  /** Seeds the option shuffles, so that a resumed task looks as it did. */
  seed: z.int(),
  /** The number of steps in `scope`, stored so that Home needs no course pack. */
  stepCount: z.int().positive(),
  completedStepIds: z.array(z.string()),
  answers: z.array(checkedAnswerSchema.extend({ stepId: z.string() })),
});

export type CheckedAnswer = z.infer<typeof checkedAnswerSchema>;
export type LessonSession = z.infer<typeof lessonSessionSchema>;
export type SessionScope = LessonSession['scope'];

export function listSessionSteps(lesson: Lesson, scope: SessionScope): Step[] {
  const taskSteps = listTaskSteps(lesson);
  return scope === 'tasks' && taskSteps.length > 0 ? taskSteps : lesson.steps;
}

export function createSession(lesson: Lesson, scope: SessionScope, now: Date): LessonSession {
  return {
    lessonId: lesson.id,
    scope,
    seed: createSeed(now),
    stepCount: listSessionSteps(lesson, scope).length,
    completedStepIds: [],
    answers: [],
  };
}

export function findAnswer(session: LessonSession, stepId: string): CheckedAnswer | undefined {
  return session.answers.find((answer) => answer.stepId === stepId);
}

/**
 * Adapts a stored session to the current version of `lesson`. Removed steps are dropped, and a task
 * that now grades its stored input differently is asked again.
 */
export function restoreSession(
  session: LessonSession,
  lesson: Lesson,
  locale: string,
): LessonSession {
  const steps = listSessionSteps(lesson, session.scope);
  const answers = session.answers.filter(({ stepId, input, status }) => {
    const task = steps.find(({ id }) => id === stepId)?.task;
    return task && gradeAnswer(task, input, locale).status === status;
  });
  const completedStepIds = steps
    .filter(({ id, task }) => !task || answers.some(({ stepId }) => stepId === id))
    .map(({ id }) => id)
    .filter((id) => session.completedStepIds.includes(id));
  return { ...session, stepCount: steps.length, completedStepIds, answers };
}

/** The index of the first incomplete step, or of the last step when all are complete. */
export function getResumeIndex(session: LessonSession, steps: Step[]): number {
  const index = steps.findIndex(({ id }) => !session.completedStepIds.includes(id));
  return index === -1 ? steps.length - 1 : index;
}

/** Only the first checked answer to a task is scored. */
export function recordAnswer(
  session: LessonSession,
  stepId: string,
  answer: CheckedAnswer,
): LessonSession {
  if (findAnswer(session, stepId)) {
    return session;
  }
  return { ...session, answers: [...session.answers, { stepId, ...answer }] };
}

export function completeStep(session: LessonSession, stepId: string): LessonSession {
  if (session.completedStepIds.includes(stepId)) {
    return session;
  }
  return { ...session, completedStepIds: [...session.completedStepIds, stepId] };
}

export function countCorrectAnswers(session: LessonSession): number {
  return session.answers.filter(({ status }) => status === 'correct').length;
}

export function getCompletedFraction(session: LessonSession): number {
  return session.completedStepIds.length / session.stepCount;
}
