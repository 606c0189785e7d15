import type { Tint } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { RADIUS } from '../theme';
import { Illustration } from './Illustration';
import type { IllustrationSource } from './Illustration';

const ICON_SIZE_RATIO = 0.62;

interface IconTileProps {
  icon: IllustrationSource | undefined;
  tint: Tint;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tint, size = 52, isRound = false }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const borderRadius = isRound ? RADIUS.pill : RADIUS.md;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors.tints[tint] },
      ]}
    >
      <Illustration icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
