import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BRAND, RADIUS } from '../../theme';
import { HorizontalGradient } from '../HorizontalGradient';

/** Anchored to the top of the screen, so that two copies of different heights join without a seam. */
export function HeaderBackground(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <HorizontalGradient
      colors={BRAND.heroGradient}
      style={[StyleSheet.absoluteFill, styles.gradient]}
    >
      <View style={[styles.circle, styles.largeCircle, { marginTop: insets.top }]} />
      <View style={[styles.circle, styles.smallCircle, { marginTop: insets.top }]} />
    </HorizontalGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: BRAND.heroCircle },
  largeCircle: { top: -104, right: -28, width: 248, height: 248 },
  smallCircle: { top: -4, right: -36, width: 136, height: 136 },
});
