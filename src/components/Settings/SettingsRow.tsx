import type { Tint } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import type { TextTone } from '../AppText';
import { Glyph } from '../Glyph';
import type { GlyphName } from '../Glyph';
import { Touchable } from '../Touchable';
import type { TouchableProps } from '../Touchable';

interface SettingsRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  glyph: GlyphName;
  tint: Tint;
  label: string;
  tone?: TextTone;
  detail?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function SettingsRow({
  glyph,
  tint,
  label,
  tone,
  detail,
  trailing,
  ...touchableProps
}: SettingsRowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...touchableProps}>
      {!isLargeText && (
        <View style={[styles.tile, { backgroundColor: colors.tints[tint] }]}>
          <Glyph name={glyph} size={20} color={colors.text} />
        </View>
      )}
      <View style={styles.labels}>
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing ?? <Glyph name="chevron-forward" size={20} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  labels: { flex: 1 },
});
