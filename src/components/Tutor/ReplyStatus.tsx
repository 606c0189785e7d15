import { isHintMode } from '@tawny/domain/owl';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OwlFailureNotice } from './OwlFailureNotice';
import { ThinkingBubble } from './ThinkingBubble';
import type { OwlChatController } from '../../hooks/tutor/useOwlChat';
import { Chip } from '../Chip';
import { Glyph } from '../Glyph';

interface ReplyStatusProps {
  chat: OwlChatController;
  onSearchFocus: (offsetY: number) => void;
}

/** Replaces the reply to a question that is pending, failed or was canceled. */
export function ReplyStatus({ chat, onSearchFocus }: ReplyStatusProps): ReactNode {
  const { target, unansweredQuestion, isPending, error, retryQuestion } = chat;
  if (unansweredQuestion === undefined) {
    return null;
  }
  if (isPending) {
    return <ThinkingBubble />;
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
  retry: { alignSelf: 'flex-end' },
});
