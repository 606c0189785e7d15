import type { Scene } from '@tawny/domain/hub';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOMENT_COLORS, RADIUS } from '../../theme';
import { HorizontalGradient } from '../HorizontalGradient';
import { SceneImage } from '../Hub/SceneImage';

interface MomentCardPictureProps {
  scene: Scene;
}

/** Fills its parent and leaves the left half dark, for white text. */
export const MomentCardPicture = memo(function MomentCardPicture({
  scene,
}: MomentCardPictureProps): ReactNode {
  if (scene.icons.length > 0) {
    return (
      <View style={styles.iconScene}>
        <SceneImage scene={{ ...scene, icons: scene.icons.slice(0, 1) }} />
      </View>
    );
  }
  return (
    <>
      <View style={styles.spaceScene}>
        <SceneImage scene={scene} />
      </View>
      <HorizontalGradient
        colors={MOMENT_COLORS.scrim}
        locations={[0, 0.48, 0.7]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
});

const styles = StyleSheet.create({
  iconScene: {
    position: 'absolute',
    top: '-8%',
    bottom: '-8%',
    right: 0,
    width: '45%',
    borderTopLeftRadius: RADIUS.pill,
    borderBottomLeftRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  // Centres the subject at 74% of the parent's width.
  spaceScene: { flex: 1, width: '148%' },
});
