import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface DangerButtonProps {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

export function DangerButton({ label, onPress, isBusy = false }: DangerButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors.tints.red }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors.danger} />}
      <AppText variant="label" tone="danger" isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
