import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';

/** The unfinished lesson that was worked on last. A content update may have removed it. */
export function useLastOpenLessonId(): string | undefined {
  return useStore(useStores().lessonSessions, ({ sessions }) => sessions[0]?.lessonId);
}
