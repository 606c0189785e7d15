import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { getGrowthStage, getLevelProgress, getTotals } from '@tawny/domain/progress';
import type { LessonResult } from '@tawny/domain/progress';
import type { ReactNode } from 'react';

import { MilestoneCard } from './MilestoneCard';
import { IconTile } from '../IconTile';
import { ProgressBar } from '../ProgressBar';

interface LevelCardProps {
  result: LessonResult;
}

/** The level that the lesson reached, or else the XP that remain to the next one. */
export function LevelCard({ result }: LevelCardProps): ReactNode {
  const { level, previousLevel, progress } = result;
  if (level > previousLevel) {
    const hasGrown = getGrowthStage(level) !== getGrowthStage(previousLevel);
    return (
      <MilestoneCard
        picture={<IconTile icon={partyPopper} tint="teal" />}
        overline="Level up"
        title={`You reached level ${level}${hasGrown ? ', and your owl has grown' : ''}`}
      />
    );
  }
  const { xpToNextLevel, fraction } = getLevelProgress(getTotals(progress).xp);
  return (
    <MilestoneCard
      picture={<IconTile icon={glowingStar} tint="indigo" />}
      overline={`Level ${level}`}
      title={`${xpToNextLevel} XP to level ${level + 1}`}
    >
      <ProgressBar fraction={fraction} label={`Progress to level ${level + 1}`} />
    </MilestoneCard>
  );
}
