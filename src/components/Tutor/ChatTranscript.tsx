import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

import { ChatIntroduction } from './ChatIntroduction';
import { ChatMessageView } from './ChatMessageView';
import { ReplyStatus } from './ReplyStatus';
import { useReplySource } from './useReplySource';
import type { OwlChatController } from '../../hooks/useOwlChat';
import { SPACE } from '../../theme';
import { suggestQuestions } from '../../utils/tutor/suggestQuestions';
import { Chip } from '../Chip';

interface ChatTranscriptProps {
  chat: OwlChatController;
}

export function ChatTranscript({ chat }: ChatTranscriptProps): ReactNode {
  const { target, messages, sendQuestion } = chat;
  const headerSource = useReplySource();
  const scrollRef = useRef<ScrollView>(null);
  const lastQuestionY = useRef(0);
  const lastQuestionIndex = messages.findLastIndex(({ role }) => role === 'user');

  /** Scrolling to the end instead would hide the start of a long reply. */
  function scrollToLastQuestion(): void {
    scrollRef.current?.scrollTo({ y: lastQuestionY.current, animated: false });
  }

  function handleQuestionLayout({ nativeEvent }: LayoutChangeEvent): void {
    lastQuestionY.current = nativeEvent.layout.y - SPACE.sm;
    scrollToLastQuestion();
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToLastQuestion}
      onContentSizeChange={scrollToLastQuestion}
      contentContainerStyle={styles.content}
    >
      <ChatIntroduction target={target} />
      {messages.map((message, index) => (
        <View key={index} onLayout={index === lastQuestionIndex ? handleQuestionLayout : undefined}>
          <ChatMessageView message={message} headerSource={headerSource} />
        </View>
      ))}
      <ReplyStatus chat={chat} />
      <View style={styles.suggestions}>
        {suggestQuestions(target, messages).map((question) => (
          <Chip
            key={question}
            label={question}
            isHighlighted
            onPress={() => sendQuestion(question)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingTop: SPACE.lg, paddingHorizontal: SPACE.lg },
  suggestions: { alignItems: 'flex-end' },
});
