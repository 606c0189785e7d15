import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';
import { findSession } from '../../storage/definitions/lessonSessionsStore';
import { getCompletedFraction } from '../../utils/lesson/lessonSession';

/** The completed part of an unfinished lesson, from 0 to 1. Undefined when there is none to resume. */
export function useLessonResumeFraction(lessonId: string): number | undefined {
  return useStore(useStores().lessonSessions, (state) => {
    const session = findSession(state, lessonId);
    return session && getCompletedFraction(session);
  });
}
