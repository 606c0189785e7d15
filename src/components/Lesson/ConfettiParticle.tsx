import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

const FADE_START_PROGRESS = 0.88;

export interface Trajectory {
  leftPercentage: number;
  startY: number;
  endY: number;
  driftX: number;
  rotationDegrees: number;
}

interface ConfettiParticleProps {
  color: string | undefined;
  trajectory: Trajectory;
  /** From 0 to 1. */
  progress: SharedValue<number>;
}

export function ConfettiParticle({
  color,
  trajectory,
  progress,
}: ConfettiParticleProps): ReactNode {
  const { leftPercentage, startY, endY, driftX, rotationDegrees } = trajectory;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, FADE_START_PROGRESS, 1], [1, 1, 0]),
    transform: [
      { translateX: progress.get() * driftX },
      { translateY: interpolate(progress.get(), [0, 1], [startY, endY]) },
      { rotate: `${progress.get() * rotationDegrees}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.particle, { left: `${leftPercentage}%`, backgroundColor: color }, motionStyle]}
    />
  );
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', top: 0, width: 6, height: 11, borderRadius: 2 },
});
