import { composeScene, listArtworkIds } from '@tawny/domain/hub';
import type { Scene } from '@tawny/domain/hub';
import { memo, useId } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useArtwork } from '../../hooks/hub/useArtwork';

interface SceneImageProps {
  scene: Scene;
}

/** Fills its parent, and is cropped around its centre. */
export const SceneImage = memo(function SceneImage({ scene }: SceneImageProps): ReactNode {
  const artwork = useArtwork(listArtworkIds(scene));
  const idPrefix = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.image]}>
      {artwork && (
        <SvgXml
          xml={composeScene(scene, artwork, idPrefix)}
          width="100%"
          height="100%"
          preserveAspectRatio="xMidYMid slice"
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  image: { overflow: 'hidden', pointerEvents: 'none' },
});
