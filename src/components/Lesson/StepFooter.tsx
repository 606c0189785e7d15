import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { ELEVATION, MAX_READING_WIDTH, RADIUS, SPACE } from '../../theme';
import { Glyph } from '../Glyph';
import { PrimaryButton } from '../PrimaryButton';
import { Touchable } from '../Touchable';

interface StepFooterProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Adds a button for the previous step. */
  onBack?: () => void;
  /** Draws the footer as a raised panel. */
  panelColor?: string;
  /** Feedback or secondary actions, above the main button. */
  children?: ReactNode;
}

export function StepFooter({
  onBack,
  panelColor,
  children,
  ...buttonProps
}: StepFooterProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        panelColor !== undefined && styles.panel,
        { backgroundColor: panelColor, paddingBottom: insets.bottom + SPACE.lg },
      ]}
    >
      {children}
      <View style={styles.buttons}>
        {onBack && (
          <Touchable
            aria-label="Previous step"
            onPress={onBack}
            style={[styles.backButton, { backgroundColor: colors.card, borderColor: colors.track }]}
          >
            <Glyph name="arrow-back" size={22} />
          </Touchable>
        )}
        <PrimaryButton {...buttonProps} style={styles.mainButton} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    alignSelf: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
  panel: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg, ...ELEVATION.raised },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  backButton: {
    width: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  mainButton: { flex: 1 },
});
