import { applyOwlItem, DEFAULT_OWL_APPEARANCE, SUPPORTER_ITEMS } from '@tawny/domain/companion';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useHeroOwlSize } from '../../hooks/layout/useHeroOwlSize';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { OwlPicture } from '../Owl/OwlPicture';

const ITEM_SIZE = 60;

const BASE_APPEARANCE = { ...DEFAULT_OWL_APPEARANCE, growthStage: 'adult' } as const;
const FULL_SET_APPEARANCE = SUPPORTER_ITEMS.reduce(applyOwlItem, BASE_APPEARANCE);
const PREVIEWS = SUPPORTER_ITEMS.map((item) => ({
  name: item.name,
  appearance: applyOwlItem(BASE_APPEARANCE, item),
}));

/** An owl in the whole supporter set, above each item by itself. */
export function SupporterItems(): ReactNode {
  const { colors } = useTheme();
  const fullSetSize = useHeroOwlSize();
  return (
    <Card style={styles.card}>
      <View style={[styles.fullSet, { backgroundColor: colors.tints.purple }]}>
        <OwlPicture appearance={FULL_SET_APPEARANCE} size={fullSetSize} />
      </View>
      <View style={styles.items}>
        {PREVIEWS.map(({ name, appearance }) => (
          <View key={name} style={styles.item}>
            <OwlPicture appearance={appearance} size={ITEM_SIZE} />
            <AppText variant="caption" tone="textSecondary" isCentered style={styles.name}>
              {name.replace(' ', '\n')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.sm, paddingBottom: SPACE.lg, borderRadius: RADIUS.lg },
  fullSet: { alignItems: 'center', padding: SPACE.md, borderRadius: RADIUS.md },
  items: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  item: { alignItems: 'center' },
  name: { paddingHorizontal: SPACE.xs },
});
