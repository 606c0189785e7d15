import { getAuthoredHint, isHintMode } from '@tawny/domain/owl';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChatBubble } from './ChatBubble';
import { useLayout } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { RADIUS, SPACE } from '../../theme';
import type { OwlTarget } from '../../utils/tutor/owlTarget';
import { AppText } from '../AppText';
import { RichText } from '../RichText';

interface ChatIntroductionProps {
  target: OwlTarget | undefined;
}

/** The owl's first words. They need no model: a greeting, or the task's own hint. */
export function ChatIntroduction({ target }: ChatIntroductionProps): ReactNode {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const isLargeText = useIsLargeText();
  // On a phone the chat covers the task. Large text would push the hint out of view.
  const prompt = isTablet || isLargeText ? undefined : target?.task?.prompt;
  const greeting = target
    ? 'Which part shall we look at together?'
    : 'Hello! Ask me anything, and I’ll point you to lessons that go deeper.';
  return (
    <>
      {prompt !== undefined && (
        <RichText
          text={prompt}
          variant="smallProse"
          style={[styles.prompt, { borderColor: colors.track }]}
        />
      )}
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

const styles = StyleSheet.create({
  prompt: { padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.md },
});
