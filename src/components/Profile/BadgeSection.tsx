import { BADGE_IDS, listBadges } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useProgress } from '../../hooks/progress/useProgress';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Section } from '../Section';
import { BADGE_DETAILS } from './badgeDetails';

export function BadgeSection(): ReactNode {
  const earnedBadgeIds = listBadges(useProgress());
  const isLargeText = useIsLargeText();
  return (
    <Section title="Badges">
      <Card style={styles.card}>
        {BADGE_IDS.map((badgeId) => {
          const { name, icon } = BADGE_DETAILS[badgeId];
          const isEarned = earnedBadgeIds.includes(badgeId);
          return (
            <View
              key={badgeId}
              accessible
              role="img"
              aria-label={`${name}, ${isEarned ? 'earned' : 'not earned yet'}`}
              style={[styles.badge, isLargeText && styles.halfRow]}
            >
              <View style={!isEarned && styles.unearned}>
                <IconTile icon={icon} tint={isEarned ? 'orange' : 'slate'} size={60} isRound />
              </View>
              <AppText
                variant={isEarned ? 'smallLabel' : 'caption'}
                tone={isEarned ? 'text' : 'textSecondary'}
              >
                {name}
              </AppText>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: SPACE.sm },
  badge: { alignItems: 'center', gap: SPACE.sm },
  halfRow: { minWidth: '46%' },
  unearned: { opacity: 0.3 },
});
