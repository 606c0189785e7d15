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
  /** The accessible name of the progress bar. */
  progressLabel: string;
  /** Also shows `progressLabel` beside the bar. */
  isLabelVisible?: boolean;
  action: ReactNode;
}

export function StepHeader({
  closeLabel,
  onClose,
  fraction,
  progressLabel,
  isLabelVisible = false,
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
        {isLabelVisible && (
          <AppText
            aria-hidden
            variant="smallLabel"
            tone="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {progressLabel}
          </AppText>
        )}
        {action}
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
  // Keeps the progress bar the same width when the action's label changes.
  action: { minWidth: 108, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  label: { marginHorizontal: SPACE.sm },
});
