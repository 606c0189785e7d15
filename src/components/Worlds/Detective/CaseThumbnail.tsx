import { describeCasePack } from '@tawny/domain/puzzles';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { usePack } from '../../../hooks/content/usePack';

interface CaseThumbnailProps {
  caseId: string;
}

export function CaseThumbnail({ caseId }: CaseThumbnailProps): ReactNode {
  const { data } = usePack(describeCasePack(caseId));
  return (
    <View aria-hidden style={styles.frame}>
      {data && (
        <Image
          source={{ uri: data.imageUri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: 1.15 } });
