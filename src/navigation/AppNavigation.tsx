import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BackgroundTasks } from './BackgroundTasks';
import { createLinking } from './linking';
import { StackNavigator } from './StackNavigator';
import { useTheme } from '../context/ThemeContext';
import { useSetting } from '../hooks/useSettings';

export function AppNavigation(): ReactNode {
  const { scheme, colors } = useTheme();
  const isOnboarded = useSetting('isOnboarded');
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={createLinking(isOnboarded ? 'Tabs' : 'Onboarding')}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StackNavigator />
      <BackgroundTasks />
    </NavigationContainer>
  );
}
