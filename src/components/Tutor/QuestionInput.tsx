import { MAX_QUESTION_LENGTH } from '@tawny/domain/api';
import { isHintMode } from '@tawny/domain/owl';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useOwlPanelStore } from '../../context/OwlPanelContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import type { OwlChatController } from '../../hooks/tutor/useOwlChat';
import { BRAND, MAX_FONT_SCALE, RADIUS, SPACE, TEXT_VARIANTS } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { HorizontalGradient } from '../HorizontalGradient';
import { Touchable } from '../Touchable';

const CONTROL_SIZE = 46;
/** Five lines at the default text size. Larger text shows fewer, which leaves room for the chat. */
const MAX_INPUT_HEIGHT = 5 * TEXT_VARIANTS.smallProse.lineHeight + 2 * SPACE.md;

function getSingleLineHeight(fontScale: number): number {
  const lineHeight = TEXT_VARIANTS.smallProse.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return lineHeight + 2 * SPACE.md;
}

interface QuestionInputProps {
  chat: OwlChatController;
}

export function QuestionInput({ chat }: QuestionInputProps): ReactNode {
  const { target, isPending, sendQuestion, cancelQuestion } = chat;
  const { scheme, colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const panelStore = useOwlPanelStore();
  const draft = useStore(panelStore, (state) => state.draft);
  const question = draft.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSend = question !== '' && !isTooLong && !isPending;
  const isButtonDisabled = !canSend && !isPending;
  const maxHeight = draft === '' ? getSingleLineHeight(fontScale) : MAX_INPUT_HEIGHT;
  // With large text the longer placeholder exceeds one line.
  const placeholder = isHintMode(target) && !isLargeText ? 'Ask for another hint' : 'Ask anything';

  function sendDraft(): void {
    if (canSend) {
      panelStore.setState({ draft: '' });
      sendQuestion(question);
    }
  }

  return (
    <View style={styles.container}>
      {isTooLong && (
        <AppText role="alert" variant="smallLabel" tone="danger">
          Please shorten this to {MAX_QUESTION_LENGTH} characters. It has {question.length}.
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label="Your question"
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          value={draft}
          onChangeText={(text) => panelStore.setState({ draft: text })}
          onSubmitEditing={sendDraft}
          multiline
          enterKeyHint="send"
          submitBehavior="submit"
          keyboardAppearance={scheme}
          cursorColor={BRAND.fill}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { maxHeight, color: colors.text, backgroundColor: colors.surface }]}
        />
        <Touchable
          aria-label={isPending ? 'Stop' : 'Send'}
          disabled={isButtonDisabled}
          onPress={isPending ? cancelQuestion : sendDraft}
          style={isButtonDisabled && styles.disabled}
        >
          <HorizontalGradient colors={BRAND.buttonGradient} style={styles.button}>
            <Glyph name={isPending ? 'stop' : 'arrow-up'} size={22} color={BRAND.onGradient} />
          </HorizontalGradient>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  input: {
    ...TEXT_VARIANTS.smallProse,
    flex: 1,
    minHeight: CONTROL_SIZE,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  button: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.4 },
});
