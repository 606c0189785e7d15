import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { StackRoutes } from './types';
import { DownloadNotice } from '../components/DownloadNotice';
import { useContentUpdate } from '../hooks/content/useContentUpdate';

/** Any other screen, such as a lesson, holds a position in content that must not change under it. */
const BROWSING_ROUTE_NAMES: string[] = [
  'Onboarding',
  'OnboardingSubjects',
  'Tabs',
  'Subject',
  'Trail',
  'Settings',
] satisfies (keyof StackRoutes)[];

interface ContentUpdaterProps {
  stackState: NavigationState;
}

export function ContentUpdater({ stackState }: ContentUpdaterProps): ReactNode {
  const isBrowsing = stackState.routes.every(({ name }) => BROWSING_ROUTE_NAMES.includes(name));
  const fraction = useContentUpdate(isBrowsing);
  return isBrowsing && fraction !== undefined && <DownloadNotice fraction={fraction} />;
}
