import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OwlButton } from './OwlButton';
import { PALETTES, RADIUS, SPACE } from '../../theme';

/** The owl button in the top corner of a screen that has the brand gradient instead of a header. */
export function GradientOwlButton(): ReactNode {
  const insets = useSafeAreaInsets();
  return <OwlButton style={[styles.button, { top: insets.top + SPACE.sm }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTES.light.brandSoft,
  },
});
