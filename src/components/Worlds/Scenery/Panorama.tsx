import { SCENERY_SIZE } from '@tawny/domain/expeditions';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

interface PanoramaProps {
  imageUri: string;
  /** The position of the picture's horizontal centre line in the parent. */
  centerY: number;
  stageWidth: number;
}

/** A narrow stage crops the picture's sides, and a wide one enlarges it. */
export function Panorama({ imageUri, centerY, stageWidth }: PanoramaProps): ReactNode {
  const height = Math.max(stageWidth, SCENERY_SIZE);
  return (
    <Image
      aria-hidden
      source={{ uri: imageUri }}
      fadeDuration={0}
      style={[styles.image, { top: centerY - height / 2, width: stageWidth, height }]}
    />
  );
}

const styles = StyleSheet.create({ image: { position: 'absolute' } });
