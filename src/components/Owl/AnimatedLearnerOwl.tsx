import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OwlAnimation } from './OwlAnimation';
import { useOwlAppearance } from '../../hooks/useOwlAppearance';
import type { OwlMood } from '../../utils/owl/moods';

interface AnimatedLearnerOwlProps {
  size: number;
  mood: OwlMood;
}

/** The learner's own owl, animated while its screen is focused. */
export function AnimatedLearnerOwl({ size, mood }: AnimatedLearnerOwlProps): ReactNode {
  const appearance = useOwlAppearance();
  const isFocused = useIsFocused();
  return <OwlAnimation appearance={appearance} size={size} mood={mood} isPlaying={isFocused} />;
}
