import type { Progress } from './progressSchema';
import { putRecord } from '../records';

export const PASS_MARK = 0.7;

export type LessonState = 'locked' | 'available' | 'done';

export interface LessonProgress {
  lessonId: string;
  state: LessonState;
  bestScore: number;
  /** The ISO 8601 time of the first pass. */
  completedAt?: string;
}

export function getBestScore(progress: Progress, lessonId: string): number {
  return progress.lesson[lessonId]?.bestScore ?? 0;
}

export function isLessonDone(progress: Progress, lessonId: string): boolean {
  return progress.lesson[lessonId]?.state === 'done';
}

/** False for a lesson that is done only because placement skipped it. */
export function isLessonPassed(progress: Progress, lessonId: string): boolean {
  return getBestScore(progress, lessonId) >= PASS_MARK;
}

/** Records an attempt with a `score` from 0 to 1. Neither `done` nor `bestScore` regresses. */
export function recordLessonScore(
  progress: Progress,
  lessonId: string,
  score: number,
  now: Date,
): Progress {
  const isPassed = score >= PASS_MARK;
  const fields: Pick<Progress['lesson'][string], 'state' | 'bestScore' | 'completedAt'> = {
    state: isPassed || isLessonDone(progress, lessonId) ? 'done' : 'available',
    bestScore: Math.max(score, getBestScore(progress, lessonId)),
  };
  if (isPassed && !isLessonPassed(progress, lessonId)) fields.completedAt = now.toISOString();
  return { ...progress, lesson: putRecord(progress.lesson, lessonId, fields, now) };
}
