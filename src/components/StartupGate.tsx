import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ErrorFallback } from './ErrorFallback';
import { StorageNotice } from './StorageNotice';
import { useServices } from '../context/ServicesContext';
import { loadStartupData } from '../context/startup';
import { StateProviders } from '../context/StateProviders';
import { ThemeContext, useSystemScheme } from '../context/ThemeContext';

interface StartupGateProps {
  children: ReactNode;
}

/** Keeps the splash screen up until stores, catalogue and fonts are loaded, then provides them. */
export function StartupGate({ children }: StartupGateProps): ReactNode {
  const services = useServices();
  const systemScheme = useSystemScheme();
  const startup = useQuery({ queryKey: ['startup'], queryFn: () => loadStartupData(services) });

  useEffect(() => {
    if (!startup.isPending) {
      hideSplashScreen();
    }
  }, [startup.isPending]);

  if (startup.isPending) {
    return null;
  }
  if (startup.isError) {
    return (
      <ThemeContext value={systemScheme}>
        <ErrorFallback actionLabel="Try again" onAction={() => void startup.refetch()} />
      </ThemeContext>
    );
  }
  return (
    <StateProviders startupData={startup.data}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <ErrorFallback actionLabel="Start again" onAction={resetErrorBoundary} />
        )}
      >
        {children}
      </ErrorBoundary>
      <StorageNotice health={startup.data.storageHealth} />
    </StateProviders>
  );
}
