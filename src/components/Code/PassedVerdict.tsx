import { EXERCISE_REWARD } from '@tawny/domain/studio';
import type { ExerciseResult } from '@tawny/domain/studio';
import type { ReactNode } from 'react';

import { Verdict } from './Verdict';
import type { VerdictAction } from './Verdict';
import { LevelUpCard } from '../Lesson/LevelUpCard';

const REWARD_TEXT = `+${EXERCISE_REWARD.feathers} feathers, +${EXERCISE_REWARD.xp}\u00a0XP`;

interface PassedVerdictProps {
  title: string;
  result: ExerciseResult;
  nextAction: VerdictAction;
}

export function PassedVerdict({ title, result, nextAction }: PassedVerdictProps): ReactNode {
  const { isFirstPass, level, previousLevel } = result;
  return (
    <>
      <Verdict
        tone="correct"
        title={title}
        detail={isFirstPass ? REWARD_TEXT : undefined}
        action={nextAction}
      />
      {level > previousLevel && <LevelUpCard level={level} previousLevel={previousLevel} />}
    </>
  );
}
