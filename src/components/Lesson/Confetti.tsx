import { FIGURE_PALETTES } from '@tawny/domain/figures';
import { createRandom, pickItem } from '@tawny/domain/random';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { ConfettiParticle } from './ConfettiParticle';
import type { Trajectory } from './ConfettiParticle';
import { useTheme } from '../../context/ThemeContext';

const PARTICLE_COUNT = 40;
const DURATION_MS = 4500;
const SEED = 7;
const COLOR_TOKENS = ['orange-mid', 'yellow-mid', 'teal-mid', 'purple-mid', 'pink-mid'];

function createParticles(): { colorToken: string; trajectory: Trajectory }[] {
  const random = createRandom(SEED);
  return Array.from({ length: PARTICLE_COUNT }, () => ({
    colorToken: pickItem(COLOR_TOKENS, random),
    trajectory: {
      leftPercentage: random.drawInteger(2, 98),
      startY: random.drawInteger(-260, -20),
      endY: random.drawInteger(160, 560),
      driftX: random.drawInteger(-50, 50),
      rotationDegrees: random.drawInteger(-900, 900),
    },
  }));
}

/** Falls once and fades out. With reduced motion the timing ends at once, so nothing is shown. */
export function Confetti(): ReactNode {
  const { scheme } = useTheme();
  const [particles] = useState(createParticles);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {particles.map(({ colorToken, trajectory }, index) => (
        <ConfettiParticle
          key={index}
          color={FIGURE_PALETTES[scheme].get(colorToken)}
          trajectory={trajectory}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
