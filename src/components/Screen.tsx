import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';

interface ScreenProps {
  /** Forces light status bar icons, for a screen whose top is dark in both schemes. */
  hasDarkTop?: boolean;
  children: ReactNode;
}

export function Screen({ hasDarkTop = false, children }: ScreenProps): ReactNode {
  const { scheme, colors } = useTheme();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style={hasDarkTop || scheme === 'dark' ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
