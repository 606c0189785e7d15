import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ErrorFallback } from '../components/ErrorFallback';
import { useSetting } from '../hooks/useSettings';

interface ScreenErrorBoundaryProps {
  children: ReactNode;
}

/** Catches a screen's render error. Resetting the stack unmounts the screen and this boundary. */
export function ScreenErrorBoundary({ children }: ScreenErrorBoundaryProps): ReactNode {
  const navigation = useNavigation();
  const isOnboarded = useSetting('isOnboarded');

  function resetStack(): void {
    navigation.dispatch(
      CommonActions.reset({ routes: [{ name: isOnboarded ? 'Tabs' : 'Onboarding' }] }),
    );
  }

  return (
    <ErrorBoundary fallback={<ErrorFallback actionLabel="Back to Home" onAction={resetStack} />}>
      {children}
    </ErrorBoundary>
  );
}
