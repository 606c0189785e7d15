import { LinearGradient } from 'expo-linear-gradient';
import type { LinearGradientProps } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

interface AmbientLightProps {
  stops: readonly { offset: number; color: string }[];
  offset: SharedValue<number>;
  /** A fixed, translucent gradient from top to bottom. */
  overlayColors: LinearGradientProps['colors'];
}

/** A background whose colour follows `offset`. */
export function AmbientLight({ stops, offset, overlayColors }: AmbientLightProps): ReactNode {
  const sortedStops = [...stops].sort((left, right) => left.offset - right.offset);
  const offsets = sortedStops.map((stop) => stop.offset);
  const colors = sortedStops.map((stop) => stop.color);
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(offset.get(), offsets, colors),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, colorStyle]}>
      <LinearGradient colors={overlayColors} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
