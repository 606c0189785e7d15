import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACE } from '../theme';

const APPEARANCE_BY_KIND = {
  error: { glyph: 'alert-circle', tone: 'danger' },
  info: { glyph: 'information-circle', tone: 'textSecondary' },
} as const;

interface FormMessageProps {
  kind: keyof typeof APPEARANCE_BY_KIND;
  message: string;
}

/** The outcome of an action, shown beside its control and announced to screen readers. */
export function FormMessage({ kind, message }: FormMessageProps): ReactNode {
  const { colors } = useTheme();
  const { glyph, tone } = APPEARANCE_BY_KIND[kind];
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Glyph name={glyph} size={18} color={colors[tone]} />
      <AppText role="alert" variant="smallLabel" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  message: { flex: 1 },
});
