import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';

import { AccountContext } from './AccountContext';
import { ContentContext } from './ContentContext';
import { createOwlPanelStore, OwlPanelContext } from './OwlPanelContext';
import { useServices } from './ServicesContext';
import type { StartupData } from './startup';
import { StoresContext } from './StoresContext';
import { ThemeContext } from './ThemeContext';

interface StateProvidersProps {
  startupData: StartupData;
  children: ReactNode;
}

export function StateProviders({ startupData, children }: StateProvidersProps): ReactNode {
  const { stores, content, accountServices } = startupData;
  const [contentStore] = useState(() => createStore(() => content));
  const theme = useStore(stores.settings, (settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [owlPanelStore] = useState(createOwlPanelStore);
  const { setNativeColorScheme } = useServices();

  useEffect(() => {
    setNativeColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [setNativeColorScheme, theme]);

  return (
    <StoresContext value={stores}>
      <ContentContext value={contentStore}>
        <AccountContext value={accountServices}>
          <ThemeContext value={theme === 'system' ? systemScheme : theme}>
            <OwlPanelContext value={owlPanelStore}>{children}</OwlPanelContext>
          </ThemeContext>
        </AccountContext>
      </ContentContext>
    </StoresContext>
  );
}
