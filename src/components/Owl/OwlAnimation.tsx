import type { OwlAppearance } from '@tawny/domain/companion';
import LottieView from 'lottie-react-native';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { OwlPicture } from './OwlPicture';
import { createOwlAnimation } from '../../utils/owl/createOwlAnimation';
import type { OwlMood } from '../../utils/owl/moods';

interface OwlAnimationProps {
  appearance: OwlAppearance;
  size: number;
  mood: OwlMood;
  /** Pass false while the owl is not visible, to pause it. */
  isPlaying: boolean;
}

export function OwlAnimation({
  appearance,
  size,
  mood,
  isPlaying,
}: OwlAnimationProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const playerRef = useRef<LottieView>(null);

  // A new source restarts the player, so it depends on the fields of `appearance`, not its identity.
  const { plumage, eyes, hat, glasses, outfit, growthStage } = appearance;
  const source = useMemo(
    () =>
      isMotionReduced
        ? undefined
        : createOwlAnimation({ plumage, eyes, hat, glasses, outfit, growthStage }, mood),
    [isMotionReduced, plumage, eyes, hat, glasses, outfit, growthStage, mood],
  );

  useEffect(() => {
    if (isPlaying) playerRef.current?.resume();
    else playerRef.current?.pause();
  }, [isPlaying]);

  if (!source) return <OwlPicture appearance={appearance} size={size} mood={mood} />;

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <LottieView
        ref={playerRef}
        source={source}
        autoPlay={isPlaying}
        loop
        style={styles.player}
        testID="owl-animation"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  player: { flex: 1 },
});
