import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

import { ChatIntroduction } from './ChatIntroduction';
import { ChatMessageView } from './ChatMessageView';
import { ReplyStatus } from './ReplyStatus';
import { useReplySource } from './useReplySource';
import type { OwlChatController } from '../../hooks/tutor/useOwlChat';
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
  const statusY = useRef(0);
  const focusedSearchY = useRef(0);
  const lastQuestionIndex = messages.findLastIndex(({ role }) => role === 'user');

  /** Scrolls to the last question or the search below it. The end would hide a long reply's start. */
  function scrollToAnchor(): void {
    const anchorY = Math.max(lastQuestionY.current, chat.error ? focusedSearchY.current : 0);
    scrollRef.current?.scrollTo({ y: anchorY, animated: false });
  }

  function handleQuestionLayout({ nativeEvent }: LayoutChangeEvent): void {
    lastQuestionY.current = nativeEvent.layout.y - SPACE.sm;
    scrollToAnchor();
  }

  function handleSearchFocus(offsetY: number): void {
    focusedSearchY.current = statusY.current + offsetY - SPACE.sm;
    scrollToAnchor();
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToAnchor}
      onContentSizeChange={scrollToAnchor}
      contentContainerStyle={styles.content}
    >
      <ChatIntroduction target={target} />
      {messages.map((message, index) => (
        <View key={index} onLayout={index === lastQuestionIndex ? handleQuestionLayout : undefined}>
          <ChatMessageView message={message} headerSource={headerSource} />
        </View>
      ))}
      <View
        onLayout={({ nativeEvent }) => {
          statusY.current = nativeEvent.layout.y;
        }}
      >
        <ReplyStatus chat={chat} onSearchFocus={handleSearchFocus} />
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
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingTop: SPACE.lg, paddingHorizontal: SPACE.lg },
  suggestions: { alignItems: 'flex-end' },
});
