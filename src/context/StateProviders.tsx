import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ContentContext } from './ContentContext';
import type { StartupData } from './startup';
import { StoresContext } from './StoresContext';
import { ThemeContext } from './ThemeContext';

interface StateProvidersProps {
  startupData: StartupData;
  children: ReactNode;
}

export function StateProviders({ startupData, children }: StateProvidersProps): ReactNode {
  const { stores, content } = startupData;
  const theme = useStore(stores.settings, (settings) => settings.theme);
  return (
    <StoresContext value={stores}>
      <ContentContext value={content}>
        <ThemeContext value={theme}>{children}</ThemeContext>
      </ContentContext>
    </StoresContext>
  );
}
