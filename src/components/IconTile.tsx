import type { Tint } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES, RADIUS } from '../theme';
import { Illustration } from './Illustration';
import type { IllustrationSource } from './Illustration';
import { ThemeContext } from '../context/ThemeContext';

const ICON_SIZE_RATIO = 0.62;

interface IconTileProps {
  icon: IllustrationSource | undefined;
  tint: Tint;
  size?: number;
  isRound?: boolean;
}

/** Pastel in both schemes: the illustrations have near-black parts that a dark tint would hide. */
export function IconTile({ icon, tint, size = 52, isRound = false }: IconTileProps): ReactNode {
  const borderRadius = isRound ? RADIUS.pill : RADIUS.md;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: PALETTES.light.tints[tint] },
      ]}
    >
      <ThemeContext value="light">
        <Illustration icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
