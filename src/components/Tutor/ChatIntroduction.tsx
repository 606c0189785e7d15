import { getAuthoredHint, isHintMode } from '@tawny/domain/owl';
import type { ReactNode } from 'react';

import { ChatBubble } from './ChatBubble';
import type { OwlTarget } from '../../utils/tutor/owlTarget';
import { AppText } from '../AppText';
import { RichText } from '../RichText';

interface ChatIntroductionProps {
  target: OwlTarget | undefined;
}

/** The owl's first words. They need no model: a greeting, or the task's own hint. */
export function ChatIntroduction({ target }: ChatIntroductionProps): ReactNode {
  const greeting = target
    ? 'Which part shall we look at together?'
    : 'Hello! Ask me anything, and I’ll point you to lessons that go deeper.';
  return (
    <>
      {isHintMode(target) && (
        <AppText variant="caption" tone="textSecondary" isCentered>
          Tawny won’t give the answer away
        </AppText>
      )}
      <ChatBubble>
        <RichText text={getAuthoredHint(target) || greeting} variant="smallProse" />
      </ChatBubble>
    </>
  );
}
