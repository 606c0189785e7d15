import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BRAND, MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { HorizontalGradient } from '../HorizontalGradient';
import { Touchable } from '../Touchable';

const GLYPH_BY_LABEL = { Run: 'play', Stop: 'stop', Skip: 'play-skip-forward' } as const;

export interface RunAction {
  label: keyof typeof GLYPH_BY_LABEL;
  onPress: () => void;
}

interface RunButtonProps extends RunAction {
  /** Shows the glyph alone. */
  isCompact?: boolean;
}

export function RunButton({ label, onPress, isCompact = false }: RunButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <HorizontalGradient
        colors={BRAND.buttonGradient}
        style={[styles.fill, !isCompact && styles.wide]}
      >
        <Glyph name={GLYPH_BY_LABEL[label]} size={20} color={BRAND.onGradient} />
        {!isCompact && (
          <AppText
            variant="heading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </HorizontalGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
  wide: { minWidth: 112, minHeight: 48 },
  label: { color: BRAND.onGradient },
});
