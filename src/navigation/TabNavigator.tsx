import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { PhoneTabBar } from './PhoneTabBar';
import type { TabRoutes } from './types';
import { useLayout } from '../context/LayoutContext';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { HubScreen } from '../screens/Hub/HubScreen';
import { LearnScreen } from '../screens/Learn/LearnScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { WorldsScreen } from '../screens/Worlds/WorldsScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { isTablet } = useLayout();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(tabBarProps) => !isTablet && <PhoneTabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Learn" getComponent={() => LearnScreen} />
      <Tabs.Screen name="Hub" getComponent={() => HubScreen} />
      <Tabs.Screen name="Worlds" getComponent={() => WorldsScreen} />
      <Tabs.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tabs.Navigator>
  );
}
