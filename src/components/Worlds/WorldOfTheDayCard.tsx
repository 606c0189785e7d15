import { useNavigation } from '@react-navigation/native';
import { getWorldOfTheDay } from '@tawny/domain/worlds';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorlds } from './useWorlds';
import { WorldCover } from './WorldCover';
import { useLayout } from '../../context/LayoutContext';
import { useNow } from '../../hooks/useNow';
import { RADIUS, SPACE, WORLD_COLORS } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { HorizontalGradient } from '../HorizontalGradient';

const MIN_HEIGHT = { card: 168, banner: 210, wideBanner: 300 };

interface WorldOfTheDayCardProps {
  /** The gallery's larger form, which adds the blurb. */
  isBanner?: boolean;
}

export function WorldOfTheDayCard({ isBanner = false }: WorldOfTheDayCardProps): ReactNode {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const world = getWorldOfTheDay(useWorlds().data ?? [], useNow());
  if (!world) {
    return null;
  }
  const openWorld = (): void => navigation.navigate('World', { worldId: world.id });
  const caption = (
    <>
      <AppText variant="overline" style={styles.overline}>
        World of the day
      </AppText>
      <AppText variant={isBanner ? 'title' : 'heading'} style={styles.text}>
        {world.title}
      </AppText>
      {isBanner && <AppText style={styles.text}>{world.blurb}</AppText>}
    </>
  );
  // Across a tablet's whole width, the cover would be cropped to a strip.
  if (isBanner && isTablet) {
    return (
      <Card onPress={openWorld} style={styles.wideBanner}>
        <View style={styles.wideCaption}>{caption}</View>
        <WorldCover worldId={world.id} style={styles.wideCover}>
          <HorizontalGradient colors={WORLD_COLORS.bannerFade} style={styles.fade} />
        </WorldCover>
      </Card>
    );
  }
  return (
    <Card onPress={openWorld} style={[styles.card, { flexGrow: isBanner ? 0 : 1 }]}>
      <WorldCover
        worldId={world.id}
        style={[styles.cover, { minHeight: isBanner ? MIN_HEIGHT.banner : MIN_HEIGHT.card }]}
      >
        <LinearGradient colors={WORLD_COLORS.coverScrim} style={styles.scrim}>
          {caption}
        </LinearGradient>
      </WorldCover>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  cover: { flexGrow: 1, justifyContent: 'flex-end', borderRadius: RADIUS.md },
  scrim: { padding: SPACE.md, paddingTop: SPACE.xxl },
  wideBanner: {
    minHeight: MIN_HEIGHT.wideBanner,
    flexDirection: 'row',
    overflow: 'hidden',
    padding: 0,
    backgroundColor: WORLD_COLORS.panel,
  },
  wideCaption: { width: '38%', justifyContent: 'center', gap: SPACE.xs, padding: SPACE.xl },
  wideCover: { flex: 1 },
  fade: { flex: 1, width: '30%' },
  overline: { color: WORLD_COLORS.coverAccent },
  text: { color: WORLD_COLORS.onCover },
});
