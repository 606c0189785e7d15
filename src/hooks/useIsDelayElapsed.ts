import { useEffect, useState } from 'react';

/** False until `delayMs` after the calling component has mounted. */
export function useIsDelayElapsed(delayMs: number): boolean {
  const [isElapsed, setIsElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return isElapsed;
}
