import { describeCoverPack } from '@tawny/domain/worlds';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { usePack } from '../../hooks/content/usePack';
import { WORLD_COLORS } from '../../theme';

interface WorldCoverProps extends ViewProps {
  worldId: string;
}

/** A view with the world's illustration as its background. */
export function WorldCover({ worldId, style, children }: WorldCoverProps): ReactNode {
  const { data: cover } = usePack(describeCoverPack(worldId));
  return (
    <View style={[styles.cover, style]}>
      {cover && (
        <Image aria-hidden source={{ uri: cover.imageUri }} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', backgroundColor: WORLD_COLORS.panel },
});
