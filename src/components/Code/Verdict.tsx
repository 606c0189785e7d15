import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACE } from '../../theme';
import type { RunDescription } from '../../utils/studio/describeRun';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Glyph } from '../Glyph';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';

export interface VerdictAction {
  label: string;
  onPress: () => void;
}

interface VerdictProps extends RunDescription {
  tone: 'correct' | 'incorrect';
  action?: VerdictAction;
}

/** How a run turned out. It is announced to screen readers. */
export function Verdict({ tone, title, detail, errorMessage, action }: VerdictProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const colorStyle = {
    backgroundColor: colors[`${tone}Soft`],
    borderColor: colors[`${tone}Border`],
  };
  useAnnouncement(title);

  return (
    <View style={[styles.verdict, colorStyle]}>
      {tone === 'correct' ? (
        <AnimatedLearnerOwl size={48} mood="celebrating" />
      ) : (
        <Glyph name="alert-circle" color={colors.incorrect} />
      )}
      <View style={[styles.texts, isLargeText && detail !== undefined && styles.wideTexts]}>
        <AppText role="alert" variant="label" tone={tone}>
          {title}
        </AppText>
        {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
      </View>
      {action && <Chip {...action} isHighlighted />}
      {errorMessage !== undefined && (
        <AppText selectable variant="code" style={styles.errorMessage}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  texts: { flexGrow: 1, flexBasis: 110 },
  wideTexts: { flexBasis: '75%' },
  errorMessage: { width: '100%' },
});
