import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { getItemForLevel } from '@tawny/domain/companion';
import { getGrowthStage } from '@tawny/domain/progress';
import type { ReactNode } from 'react';

import { MilestoneCard } from './MilestoneCard';
import { useOwlAppearance } from '../../hooks/owl/useOwlAppearance';
import { useWearItem } from '../../hooks/owl/useWearItem';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { OwlItemPreview } from '../Owl/OwlItemPreview';

interface LevelUpCardProps {
  level: number;
  previousLevel: number;
}

export function LevelUpCard({ level, previousLevel }: LevelUpCardProps): ReactNode {
  const appearance = useOwlAppearance();
  const wearItem = useWearItem();
  const item = getItemForLevel(level);
  const hasGrown = getGrowthStage(level) !== getGrowthStage(previousLevel);
  const message = `You reached level ${level}${hasGrown ? ', and your owl has grown' : ''}`;
  if (!item) {
    return (
      <MilestoneCard
        picture={<IconTile icon={partyPopper} tint="teal" />}
        overline="Level up"
        title={message}
      />
    );
  }
  const isWorn = appearance[item.slot] === item.id;
  return (
    <MilestoneCard
      picture={<OwlItemPreview item={item} tint="teal" />}
      overline="Level up"
      title={`${isWorn ? 'Wearing' : 'New'}: ${item.name}`}
      action={isWorn ? undefined : { label: 'Wear it', onPress: () => wearItem(item) }}
    >
      <AppText variant="caption" tone="textSecondary">
        {message}
      </AppText>
    </MilestoneCard>
  );
}
