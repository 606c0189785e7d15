import type { Tint } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import type { IllustrationSource } from '../Illustration';
import { Touchable } from '../Touchable';

interface ShortcutProps {
  icon: IllustrationSource;
  tint: Tint;
  label: string;
  /** For a `label` that depends on the icon for its meaning. */
  accessibleLabel?: string;
  onPress: () => void;
}

export function Shortcut({
  icon,
  tint,
  label,
  accessibleLabel = label,
  onPress,
}: ShortcutProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={accessibleLabel}
      onPress={onPress}
      style={[styles.shortcut, { width: isLargeText ? '50%' : '25%' }]}
    >
      <IconTile icon={icon} tint={tint} size={48} isRound />
      <AppText variant="smallLabel" isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', gap: SPACE.xs },
  label: { fontSize: 12, lineHeight: 16 },
});
