import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChatBubble } from './ChatBubble';
import { ThinkingDot } from './ThinkingDot';
import { SPACE } from '../../theme';

const DOT_DELAYS_MS = [0, 140, 280];

export function ThinkingBubble(): ReactNode {
  return (
    <ChatBubble>
      <View accessible role="progressbar" aria-label="Tawny is thinking" style={styles.dots}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <ThinkingDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </ChatBubble>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACE.xs, padding: SPACE.xs, paddingTop: SPACE.sm },
});
