import type { ReactNode } from 'react';

import { useAutomaticSync } from '../hooks/useAutomaticSync';

/** A leaf component, so that the progress of a task renders no screen again. */
export function BackgroundTasks(): ReactNode {
  useAutomaticSync();
  return null;
}
