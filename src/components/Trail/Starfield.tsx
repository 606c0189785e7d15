import { createRandom, pickItem } from '@tawny/domain/random';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';

import { RADIUS, TRAIL_COLORS } from '../../theme';

const STAR_COUNT = 90;
const STAR_SEED = 7;
const STAR_SIZES = [1, 1, 1.5, 1.5, 2, 3];
/** Stars dim towards the centre line, where a bright one would read as punctuation in a title. */
const CENTER_OPACITY = 0.18;
const EDGE_OPACITY = 0.95;

function createStarStyles(): ViewStyle[] {
  const random = createRandom(STAR_SEED);
  return Array.from({ length: STAR_COUNT }, () => {
    const size = pickItem(STAR_SIZES, random);
    const leftPercentage = random.drawInteger(1, 98);
    const edgeWeight = Math.abs(leftPercentage / 50 - 1) ** 3;
    return {
      left: `${leftPercentage}%`,
      top: `${random.drawInteger(1, 98)}%`,
      width: size,
      height: size,
      opacity: CENTER_OPACITY + (EDGE_OPACITY - CENTER_OPACITY) * edgeWeight,
    };
  });
}

/** The stars are views, because Android would back a full-screen SVG with a full-screen bitmap. */
export const Starfield = memo(function Starfield(): ReactNode {
  return (
    <LinearGradient aria-hidden colors={TRAIL_COLORS.skyGradient} style={StyleSheet.absoluteFill}>
      {createStarStyles().map((starStyle, index) => (
        <View key={index} style={[styles.star, starStyle]} />
      ))}
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  star: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: TRAIL_COLORS.star },
});
