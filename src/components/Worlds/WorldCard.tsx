import { useNavigation } from '@react-navigation/native';
import type { World } from '@tawny/domain/worlds';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WorldCover } from './WorldCover';
import { RADIUS, SPACE, WORLD_COLORS } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface WorldCardProps {
  world: World;
  isWorldOfTheDay: boolean;
}

export function WorldCard({ world, isWorldOfTheDay }: WorldCardProps): ReactNode {
  const navigation = useNavigation();
  const badges = [
    isWorldOfTheDay && 'Today',
    world.needsNetwork && 'Online',
    world.needsSensors && 'Sensors',
  ].filter((badge) => badge !== false);
  return (
    <Card onPress={() => navigation.navigate('World', { worldId: world.id })} style={styles.card}>
      <WorldCover worldId={world.id} style={styles.cover}>
        {badges.map((badge) => (
          <AppText key={badge} variant="overline" style={styles.badge}>
            {badge}
          </AppText>
        ))}
      </WorldCover>
      <View style={styles.text}>
        <AppText variant="label">{world.title}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {world.blurb}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  cover: {
    width: '100%',
    aspectRatio: 4 / 3,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    color: WORLD_COLORS.coverAccent,
    backgroundColor: WORLD_COLORS.badge,
  },
  text: { gap: 2, padding: SPACE.md },
});
