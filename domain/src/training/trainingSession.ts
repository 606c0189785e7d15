import type { Lesson, Task, TaskStep } from '../content';

/** The number of answered tasks that counts as one activity for the streak. */
export const SET_SIZE = 5;
export const MAX_HISTORY_LENGTH = 60;

/** `review` asks the lessons' own tasks; `mixed` alternates them with generated ones. */
export type TrainingMode = 'mixed' | 'review';

export interface GeneratedItem {
  source: 'template';
  lessonId: string;
  task: Task;
  templateId: string;
  seed: number;
}

export interface LessonItem {
  source: 'lesson';
  lessonId: string;
  task: Task;
  lesson: Lesson;
  step: TaskStep;
  isDue: boolean;
}

export type TrainingItem = GeneratedItem | LessonItem;

export interface HistoryEntry {
  fingerprint: string;
  lessonId: string;
  templateId: string | undefined;
  isCorrect: boolean;
}

export interface TrainingSession {
  mode: TrainingMode;
  seed: number;
  answerCount: number;
  /** The latest answers, oldest first. Its length is bounded, because a session has no end. */
  history: HistoryEntry[];
}

export function createTrainingSession(mode: TrainingMode, seed: number): TrainingSession {
  return { mode, seed, answerCount: 0, history: [] };
}

/** Equal for tasks that differ only in their distractors or in the order of their pairs. */
export function getFingerprint(task: Task): string {
  const answer = task.type === 'match' ? task.answer.map(String).sort() : task.answer;
  return JSON.stringify([task.prompt, answer]);
}

export function recordTrainingAnswer(
  session: TrainingSession,
  item: TrainingItem,
  isCorrect: boolean,
): TrainingSession {
  const entry = {
    fingerprint: getFingerprint(item.task),
    lessonId: item.lessonId,
    templateId: item.source === 'template' ? item.templateId : undefined,
    isCorrect,
  };
  return {
    ...session,
    answerCount: session.answerCount + 1,
    history: [...session.history, entry].slice(-MAX_HISTORY_LENGTH),
  };
}

export function isSetComplete({ answerCount }: TrainingSession): boolean {
  return answerCount > 0 && answerCount % SET_SIZE === 0;
}
