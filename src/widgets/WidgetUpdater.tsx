import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { WidgetPublisher } from './WidgetPublisher';

const START_DELAY_MS = 1500;

/** Mounts the publisher after start-up, which it would otherwise slow down. */
export function WidgetUpdater(): ReactNode {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isStarted && <WidgetPublisher />;
}
