import type { ReactNode } from 'react';

import { OwlPicture } from './OwlPicture';
import { useOwlAppearance } from '../../hooks/owl/useOwlAppearance';

interface LearnerOwlProps {
  size: number;
}

/** A still picture of the learner's own owl. */
export function LearnerOwl({ size }: LearnerOwlProps): ReactNode {
  return <OwlPicture appearance={useOwlAppearance()} size={size} />;
}
