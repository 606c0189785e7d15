import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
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
  if (isFromLearner) {
    return (
      <View style={[styles.bubble, styles.learner, { backgroundColor: colors.brandSoft }]}>
        {children}
      </View>
    );
  }
  return (
    <View>
      <View style={styles.row}>
        <LearnerOwl size={AVATAR_SIZE} />
        <View style={[styles.bubble, styles.owl, { backgroundColor: colors.surface }]}>
          {children}
        </View>
      </View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
  bubble: { maxWidth: '80%', gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.md },
  learner: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  owl: { borderBottomLeftRadius: TAIL_RADIUS },
  footer: { gap: SPACE.xs, marginTop: SPACE.xs, marginLeft: AVATAR_SIZE + SPACE.xs },
});
