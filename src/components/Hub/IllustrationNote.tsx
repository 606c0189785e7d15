import type { Scene } from '@tawny/domain/hub';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, MOMENT_COLORS, SPACE } from '../../theme';
import { AppText } from '../AppText';

interface IllustrationNoteProps {
  scene: Scene;
}

/** Labels a space image, which could be taken for a photograph. It is the only scene without icons. */
export function IllustrationNote({ scene }: IllustrationNoteProps): ReactNode {
  return (
    scene.icons.length === 0 && (
      <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.note}>
        Illustration
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.sm,
    fontSize: 12,
    color: MOMENT_COLORS.textSecondary,
  },
});
