import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OwlButton } from './OwlButton';
import { useLayout } from '../../context/LayoutContext';
import { useOwlPanelStore } from '../../context/OwlPanelContext';
import { useTheme } from '../../context/ThemeContext';
import { ELEVATION, FLOATING_BUTTON_SIZE, RADIUS, SPACE } from '../../theme';

export function FloatingOwlButton(): ReactNode {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isPanelOpen = useStore(useOwlPanelStore(), ({ isOpen }) => isOpen);
  if (isPanelOpen) {
    return null;
  }
  // On a phone the tab bar already covers the bottom inset.
  const bottom = SPACE.md + (isTablet ? insets.bottom : 0);
  return (
    <OwlButton owlSize={48} style={[styles.button, { bottom, backgroundColor: colors.card }]} />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACE.lg,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    ...ELEVATION.glow,
  },
});
