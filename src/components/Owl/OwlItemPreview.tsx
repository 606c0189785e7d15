import { applyOwlItem } from '@tawny/domain/companion';
import type { OwlItem } from '@tawny/domain/companion';
import type { Tint } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OwlPicture } from './OwlPicture';
import { useTheme } from '../../context/ThemeContext';
import { useOwlAppearance } from '../../hooks/owl/useOwlAppearance';
import { RADIUS, SPACE } from '../../theme';

interface OwlItemPreviewProps {
  item: OwlItem;
  tint: Tint;
}

/** The learner's own owl wearing `item`, on a pastel tile. */
export function OwlItemPreview({ item, tint }: OwlItemPreviewProps): ReactNode {
  const { colors } = useTheme();
  const appearance = applyOwlItem(useOwlAppearance(), item);
  return (
    <View style={[styles.tile, { backgroundColor: colors.tints[tint] }]}>
      <OwlPicture appearance={appearance} size={58} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACE.xs, borderRadius: RADIUS.md },
});
