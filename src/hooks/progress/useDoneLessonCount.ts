import { useProgress } from './useProgress';

export function useDoneLessonCount(): number {
  return Object.values(useProgress().lesson).filter(({ state }) => state === 'done').length;
}
