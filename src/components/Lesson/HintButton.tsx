import { isHintMode } from '@tawny/domain/owl';
import type { ReactNode } from 'react';

import { useOpenOwl } from '../../hooks/tutor/useOpenOwl';
import type { OwlTarget } from '../../utils/tutor/owlTarget';
import { Chip } from '../Chip';
import { LearnerOwl } from '../Owl/LearnerOwl';

interface HintButtonProps {
  target: OwlTarget;
}

/** Opens the owl: for hints until the task is checked, otherwise for explanations. */
export function HintButton({ target }: HintButtonProps): ReactNode {
  const openOwl = useOpenOwl(target);
  return (
    <Chip
      label={isHintMode(target) ? 'Hint' : 'Ask'}
      leading={<LearnerOwl size={30} />}
      onPress={openOwl}
    />
  );
}
