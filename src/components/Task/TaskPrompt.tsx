import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FONT_FAMILY } from '../../theme';
import { splitPrompt } from '../../utils/task/splitPrompt';
import { AppText } from '../AppText';
import { RichText } from '../RichText';

const MAX_TITLE_LENGTH = 60;
const MAX_HEADING_LENGTH = 110;

interface TaskPromptProps {
  prompt: string;
}

/** A long prompt is set as prose, with only its question in bold. */
export function TaskPrompt({ prompt }: TaskPromptProps): ReactNode {
  if (prompt.length <= MAX_HEADING_LENGTH) {
    return (
      <RichText
        role="heading"
        text={prompt}
        variant={prompt.length <= MAX_TITLE_LENGTH ? 'title' : 'heading'}
      />
    );
  }
  const [premise, question] = splitPrompt(prompt);
  return (
    <AppText role="heading" variant="prose">
      <RichText text={premise} />
      <RichText text={question} style={styles.question} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  question: { fontFamily: FONT_FAMILY.proseBold },
});
