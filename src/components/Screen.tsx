import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloatingOwlButton } from './Owl/FloatingOwlButton';
import { useTheme } from '../context/ThemeContext';
import { useIsTabScreen } from '../hooks/layout/useIsTabScreen';

interface ScreenProps {
  /** Forces light status bar icons, for a screen whose top is dark in both schemes. */
  hasDarkTop?: boolean;
  /** A tab screen whose content cannot scroll clear passes false and has `OwlButton` in its header. */
  hasFloatingOwl?: boolean;
  children: ReactNode;
}

export function Screen({
  hasDarkTop = false,
  hasFloatingOwl = true,
  children,
}: ScreenProps): ReactNode {
  const { scheme, colors } = useTheme();
  const isFocused = useIsFocused();
  const isTabScreen = useIsTabScreen();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style={hasDarkTop || scheme === 'dark' ? 'light' : 'dark'} />}
      {children}
      {isTabScreen && hasFloatingOwl && <FloatingOwlButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
