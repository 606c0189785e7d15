import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChatBubble } from './ChatBubble';
import { SourceLabel } from './SourceLabel';
import { FONT_FAMILY } from '../../theme';
import type { ChatMessage, ReplySource } from '../../utils/tutor/owlChats';
import { splitReplyBlocks } from '../../utils/tutor/splitReplyBlocks';
import { AppText } from '../AppText';
import { LessonChips } from '../LessonChips';
import { RichText } from '../RichText';

interface ChatMessageViewProps {
  message: ChatMessage;
  /** The source that the header names. A reply from the other one gets its own label. */
  headerSource: ReplySource;
}

export const ChatMessageView = memo(function ChatMessageView({
  message: { role, text, lessonLinks, source },
  headerSource,
}: ChatMessageViewProps): ReactNode {
  if (role === 'user') {
    return (
      <ChatBubble isFromLearner>
        <AppText variant="smallProse" selectable>
          {text}
        </AppText>
      </ChatBubble>
    );
  }
  const footer = (
    <>
      {source && source !== headerSource && <SourceLabel source={source} />}
      <LessonChips lessonIds={lessonLinks} />
    </>
  );
  return (
    <ChatBubble footer={footer}>
      {splitReplyBlocks(text).map((block, index) =>
        block.isCode ? (
          <AppText key={index} variant="caption" selectable style={styles.code}>
            {block.text}
          </AppText>
        ) : (
          <RichText key={index} text={block.text} variant="smallProse" selectable />
        ),
      )}
    </ChatBubble>
  );
});

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILY.code },
});
