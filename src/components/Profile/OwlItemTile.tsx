import { getUnlockLevel } from '@tawny/domain/companion';
import type { OwlAppearance, OwlItem } from '@tawny/domain/companion';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { BRAND, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { OwlPicture } from '../Owl/OwlPicture';
import { Touchable } from '../Touchable';

/** Leaves part of a fourth tile visible on a phone, which shows that the row scrolls. */
const TILE_WIDTH = 98;

interface OwlItemTileProps {
  item: OwlItem;
  /** The learner's owl wearing `item`. */
  appearance: OwlAppearance;
  isWorn: boolean;
  isOwned: boolean;
  onPress: () => void;
}

export function OwlItemTile({
  item,
  appearance,
  isWorn,
  isOwned,
  onPress,
}: OwlItemTileProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const unlockLevel = getUnlockLevel(item);
  const tileStyle = {
    width: TILE_WIDTH * Math.max(1, fontScale),
    backgroundColor: colors.card,
    borderColor: isWorn ? BRAND.fill : colors.border,
  };
  return (
    <Touchable
      role="radio"
      aria-label={isOwned ? item.name : `${item.name}, unlocks at level ${unlockLevel}`}
      aria-checked={isWorn}
      disabled={!isOwned}
      onPress={onPress}
      style={[styles.tile, tileStyle]}
    >
      <View style={!isOwned && styles.locked}>
        <OwlPicture appearance={appearance} size={72} />
      </View>
      <View style={styles.caption}>
        {!isOwned && <Glyph name="lock-closed" size={13} />}
        <AppText
          variant="caption"
          tone={isWorn ? 'text' : 'textSecondary'}
          isCentered
          style={styles.name}
        >
          {isOwned ? item.name : `Level ${unlockLevel}`}
        </AppText>
      </View>
      {isWorn && (
        <View style={styles.checkMark}>
          <Glyph name="checkmark-circle" size={20} color={colors.brand} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderWidth: 2,
    borderRadius: RADIUS.md,
  },
  locked: { opacity: 0.4 },
  caption: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  name: { flexShrink: 1 },
  checkMark: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
