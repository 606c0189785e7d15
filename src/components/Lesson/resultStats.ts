import bullseye from '@iconify-icons/fluent-emoji-flat/bullseye';
import feather from '@iconify-icons/fluent-emoji-flat/feather';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import type { LessonResult } from '@tawny/domain/progress';

import type { IllustrationSource } from '../Illustration';

export interface ResultStat {
  icon: IllustrationSource;
  value: string;
  label: string;
}

export interface ScoredAttempt {
  result: LessonResult;
  correctCount: number;
  taskCount: number;
}

/** An attempt without a reward shows its score instead of "+0". */
export function listResultStats({ result, correctCount, taskCount }: ScoredAttempt): ResultStat[] {
  const streakStat = { icon: fire, value: String(result.streak.streakDays), label: 'day streak' };
  if (result.xpEarned === 0) {
    return [
      { icon: bullseye, value: `${correctCount} of ${taskCount}`, label: 'correct' },
      streakStat,
    ];
  }
  return [
    { icon: feather, value: `+${result.feathersEarned}`, label: 'feathers' },
    { icon: sparkles, value: `+${result.xpEarned}`, label: 'XP' },
    streakStat,
  ];
}
