import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppFrame } from './AppFrame';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from './types';
import { SettingsScreen } from '../screens/Profile/SettingsScreen';

const Stack = createStackNavigator<StackRoutes>();

/** With Metro's inline requires, `getComponent` defers a screen's modules until it first opens. */
export function StackNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        ...(isMotionReduced && { animation: 'none' }),
      }}
      layout={({ state, children }) => <AppFrame stackState={state}>{children}</AppFrame>}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Stack.Navigator>
  );
}
