import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, MAX_TWO_COLUMN_WIDTH, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { GlyphButton } from '../GlyphButton';
import { ProgressBar } from '../ProgressBar';

interface StepHeaderProps {
  closeLabel: string;
  onClose: () => void;
  /** From 0 to 1. */
  fraction: number;
  /** Names the progress bar, and is shown beside it when there is no `action`. */
  progressLabel: string;
  action?: ReactNode;
}

export function StepHeader({
  closeLabel,
  onClose,
  fraction,
  progressLabel,
  action,
}: StepHeaderProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <GlyphButton
        glyph="close"
        label={closeLabel}
        color={colors.textSecondary}
        onPress={onClose}
      />
      <ProgressBar fraction={fraction} label={progressLabel} style={styles.progress} />
      <View style={styles.action}>
        {action ?? (
          <AppText
            aria-hidden
            variant="smallLabel"
            tone="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {progressLabel}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MAX_TWO_COLUMN_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.lg,
  },
  progress: { flex: 1 },
  // Keeps the progress bar the same width with and without an action.
  action: { minWidth: 108, alignItems: 'flex-end' },
});
