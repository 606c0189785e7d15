import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { OwlAnimation } from './OwlAnimation';
import { OwlPicture } from './OwlPicture';
import { useOwlAppearance } from '../../hooks/owl/useOwlAppearance';
import type { OwlMood } from '../../utils/owl/moods';

interface AnimatedLearnerOwlProps {
  size: number;
  mood: OwlMood;
}

/** The learner's own owl, animated while its screen is focused. */
export function AnimatedLearnerOwl({ size, mood }: AnimatedLearnerOwlProps): ReactNode {
  const appearance = useOwlAppearance();
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }

  // An owl that mounts behind another screen builds no animation until it is visible.
  if (!hasBeenFocused) {
    return <OwlPicture appearance={appearance} size={size} mood={mood} />;
  }
  return <OwlAnimation appearance={appearance} size={size} mood={mood} isPlaying={isFocused} />;
}
