import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { BackgroundTasks } from './BackgroundTasks';
import { createLinking } from './linking';
import { StackNavigator } from './StackNavigator';
import { createOwlPanelStore, OwlPanelContext } from '../context/OwlPanelContext';
import { useTheme } from '../context/ThemeContext';
import { useSetting } from '../hooks/useSettings';

export function AppNavigation(): ReactNode {
  const { scheme, colors } = useTheme();
  const isOnboarded = useSetting('isOnboarded');
  // Created below the root error boundary, so that a restart does not reopen a chat that threw.
  const [owlPanelStore] = useState(createOwlPanelStore);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={createLinking(isOnboarded ? 'Tabs' : 'Onboarding')}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <OwlPanelContext value={owlPanelStore}>
        <StackNavigator />
      </OwlPanelContext>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
