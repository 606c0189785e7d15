import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { RADIUS, SPACE } from '../../theme';
import { LearnerOwl } from '../Owl/LearnerOwl';

const AVATAR_SIZE = 34;
const TAIL_RADIUS = 4;

interface ChatBubbleProps {
  isFromLearner?: boolean;
  /** Content below the bubble, aligned with it. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ChatBubble({
  isFromLearner = false,
  footer,
  children,
}: ChatBubbleProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const bubbleStyle = [styles.bubble, isLargeText && styles.wideBubble];
  if (isFromLearner) {
    return (
      <View style={[bubbleStyle, styles.learner, { backgroundColor: colors.brandSoft }]}>
        {children}
      </View>
    );
  }
  return (
    <View>
      <View style={styles.row}>
        {!isLargeText && <LearnerOwl size={AVATAR_SIZE} />}
        <View style={[bubbleStyle, styles.owl, { backgroundColor: colors.surface }]}>
          {children}
        </View>
      </View>
      <View style={[styles.footer, !isLargeText && styles.avatarIndent]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
  bubble: { maxWidth: '80%', gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.md },
  wideBubble: { maxWidth: '100%' },
  learner: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  owl: { borderBottomLeftRadius: TAIL_RADIUS },
  footer: { gap: SPACE.xs, marginTop: SPACE.xs },
  avatarIndent: { marginLeft: AVATAR_SIZE + SPACE.xs },
});
