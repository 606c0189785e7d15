import { z } from 'zod';

import { lessonSessionSchema } from '../../utils/lesson/lessonSession';
import type { LessonSession } from '../../utils/lesson/lessonSession';
import type { StoreDefinition } from '../storeFormat';

/** More than one unfinished lesson per course. Beyond it the least recently used is dropped. */
export const MAX_SESSION_COUNT = 150;

const lessonSessionsSchema = z.object({
  /** At most one per lesson, most recently changed first. */
  sessions: z.array(lessonSessionSchema),
});

type LessonSessions = z.infer<typeof lessonSessionsSchema>;

export const LESSON_SESSIONS_STORE: StoreDefinition<LessonSessions> = {
  key: 'tawny.lessonSessions',
  schema: lessonSessionsSchema,
  initialState: { sessions: [] },
  migrations: [],
};

export function findSession(state: LessonSessions, lessonId: string): LessonSession | undefined {
  return state.sessions.find((session) => session.lessonId === lessonId);
}

export function removeSession(state: LessonSessions, lessonId: string): LessonSessions {
  return { sessions: state.sessions.filter((session) => session.lessonId !== lessonId) };
}

export function putSession(state: LessonSessions, session: LessonSession): LessonSessions {
  const otherSessions = removeSession(state, session.lessonId).sessions;
  return { sessions: [session, ...otherSessions].slice(0, MAX_SESSION_COUNT) };
}
