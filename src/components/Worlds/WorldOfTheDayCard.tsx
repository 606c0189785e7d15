import { useNavigation } from '@react-navigation/native';
import { getWorldOfTheDay } from '@tawny/domain/worlds';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWorlds } from './useWorlds';
import { WorldCover } from './WorldCover';
import { useLayout } from '../../context/LayoutContext';
import { useNow } from '../../hooks/useNow';
import { RADIUS, SPACE, WORLD_COLORS } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

const CARD_HEIGHT = 168;
const BANNER_HEIGHT = { phone: 210, tablet: 340 };

interface WorldOfTheDayCardProps {
  /** The gallery's larger form, which adds the blurb. */
  isBanner?: boolean;
}

export function WorldOfTheDayCard({ isBanner = false }: WorldOfTheDayCardProps): ReactNode {
  const navigation = useNavigation();
  const bannerHeight = useLayout().isTablet ? BANNER_HEIGHT.tablet : BANNER_HEIGHT.phone;
  const world = getWorldOfTheDay(useWorlds().data ?? [], useNow());
  if (!world) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('World', { worldId: world.id })} style={styles.card}>
      <WorldCover
        worldId={world.id}
        style={[styles.cover, { minHeight: isBanner ? bannerHeight : CARD_HEIGHT }]}
      >
        <LinearGradient colors={WORLD_COLORS.coverScrim} style={styles.scrim}>
          <AppText variant="overline" style={styles.overline}>
            World of the day
          </AppText>
          <AppText variant={isBanner ? 'title' : 'heading'} style={styles.text}>
            {world.title}
          </AppText>
          {isBanner && <AppText style={styles.text}>{world.blurb}</AppText>}
        </LinearGradient>
      </WorldCover>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  cover: { flexGrow: 1, justifyContent: 'flex-end', borderRadius: RADIUS.md },
  scrim: { padding: SPACE.md, paddingTop: SPACE.xxl },
  overline: { color: WORLD_COLORS.coverAccent },
  text: { color: WORLD_COLORS.onCover },
});
