import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import { getNextItem } from '@tawny/domain/companion';
import { getLevelProgress, getTotals } from '@tawny/domain/progress';
import type { LessonResult } from '@tawny/domain/progress';
import type { ReactNode } from 'react';

import { LevelUpCard } from './LevelUpCard';
import { MilestoneCard } from './MilestoneCard';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { OwlItemPreview } from '../Owl/OwlItemPreview';
import { ProgressBar } from '../ProgressBar';

interface LevelCardProps {
  result: LessonResult;
}

/** The level and item that the lesson unlocked, or else the next ones and the XP that remain. */
export function LevelCard({ result }: LevelCardProps): ReactNode {
  const { level, previousLevel, progress } = result;
  if (level > previousLevel) {
    return <LevelUpCard level={level} previousLevel={previousLevel} />;
  }
  const nextItem = getNextItem(level);
  const { xpToNextLevel, fraction } = getLevelProgress(getTotals(progress).xp);
  return (
    <MilestoneCard
      picture={
        nextItem ? (
          <OwlItemPreview item={nextItem} tint="indigo" />
        ) : (
          <IconTile icon={glowingStar} tint="indigo" />
        )
      }
      overline={`Level ${level}`}
      title={`${xpToNextLevel} XP to level ${level + 1}`}
    >
      <ProgressBar fraction={fraction} label={`Progress to level ${level + 1}`} />
      {nextItem && (
        <AppText variant="caption" tone="textSecondary">
          Next: {nextItem.name}
        </AppText>
      )}
    </MilestoneCard>
  );
}
