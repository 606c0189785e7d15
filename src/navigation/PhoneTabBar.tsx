import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabButton } from './TabButton';
import { TAB_ITEMS } from './tabItems';
import { useTheme } from '../context/ThemeContext';

export function PhoneTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {TAB_ITEMS.map((item) => (
        <TabButton
          key={item.name}
          item={item}
          isSelected={state.routes[state.index]?.name === item.name}
          onPress={() => navigation.navigate(item.name)}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1 },
});
