import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { AccountContext } from './AccountContext';
import { ContentContext } from './ContentContext';
import { useServices } from './ServicesContext';
import type { StartupData } from './startup';
import { StoresContext } from './StoresContext';
import { ThemeContext, useSystemScheme } from './ThemeContext';

interface StateProvidersProps {
  startupData: StartupData;
  children: ReactNode;
}

export function StateProviders({ startupData, children }: StateProvidersProps): ReactNode {
  const { stores, content, accountServices } = startupData;
  const [contentStore] = useState(() => createStore(() => content));
  const theme = useStore(stores.settings, (settings) => settings.theme);
  const systemScheme = useSystemScheme();
  const { setNativeColorScheme } = useServices();

  useEffect(() => {
    setNativeColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [setNativeColorScheme, theme]);

  return (
    <StoresContext value={stores}>
      <ContentContext value={contentStore}>
        <AccountContext value={accountServices}>
          <ThemeContext value={theme === 'system' ? systemScheme : theme}>{children}</ThemeContext>
        </AccountContext>
      </ContentContext>
    </StoresContext>
  );
}
