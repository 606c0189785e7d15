import type { ReactNode } from 'react';

import { WidgetPublisher } from './WidgetPublisher';
import { useIsDelayElapsed } from '../hooks/useIsDelayElapsed';

const START_DELAY_MS = 1500;

/** Mounts the publisher after start-up, which it would otherwise slow down. */
export function WidgetUpdater(): ReactNode {
  const isStarted = useIsDelayElapsed(START_DELAY_MS);
  return isStarted && <WidgetPublisher />;
}
