import type { ReactNode } from 'react';

import { useAutomaticSync } from '../hooks/account/useAutomaticSync';
import { useEntitlementRefresh } from '../hooks/account/useEntitlementRefresh';
import { WidgetUpdater } from '../widgets/WidgetUpdater';

/** A leaf component, so that the progress of a task renders no screen again. */
export function BackgroundTasks(): ReactNode {
  useAutomaticSync();
  useEntitlementRefresh();
  return <WidgetUpdater />;
}
