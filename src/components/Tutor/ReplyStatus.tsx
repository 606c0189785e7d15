import { isHintMode } from '@tawny/domain/owl';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChatBubble } from './ChatBubble';
import { OwlFailureNotice } from './OwlFailureNotice';
import { ThinkingDot } from './ThinkingDot';
import type { OwlChatController } from '../../hooks/useOwlChat';
import { SPACE } from '../../theme';
import { Chip } from '../Chip';
import { Glyph } from '../Glyph';

const DOT_DELAYS_MS = [0, 140, 280];

interface ReplyStatusProps {
  chat: OwlChatController;
  onSearchFocus: (offsetY: number) => void;
}

/** What stands in for the reply to a question that is pending, failed or was cancelled. */
export function ReplyStatus({ chat, onSearchFocus }: ReplyStatusProps): ReactNode {
  const { target, unansweredQuestion, isPending, error, retryQuestion } = chat;
  if (unansweredQuestion === undefined) {
    return null;
  }
  if (isPending) {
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
  if (error === undefined) {
    return (
      <Chip
        label="Ask again"
        leading={<Glyph name="refresh" size={16} />}
        onPress={() => retryQuestion()}
        style={styles.retry}
      />
    );
  }
  // A request for a hint names no topic, but its task does.
  const taskPrompt = isHintMode(target) ? target?.task?.prompt : undefined;
  return (
    <OwlFailureNotice
      error={error}
      question={taskPrompt ?? unansweredQuestion}
      onRetry={retryQuestion}
      onSearchFocus={onSearchFocus}
    />
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACE.xs, padding: SPACE.xs, paddingTop: SPACE.sm },
  retry: { alignSelf: 'flex-end' },
});
