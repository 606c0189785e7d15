import { MAX_TOPIC_COUNT_PER_DAY, topicTextSchema } from '@tawny/domain/api';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { TopicSuggestions } from './TopicSuggestions';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ExampleChipSection } from '../ExampleChipSection';
import { OutlinedField } from '../OutlinedField';
import { TabletOwl } from '../Owl/TabletOwl';
import { PrimaryButton } from '../PrimaryButton';

interface TopicFormProps {
  /** Topics to offer while the field is empty. */
  examples: string[];
  onSubmit: (text: string) => void;
}

export function TopicForm({ examples, onSubmit }: TopicFormProps): ReactNode {
  const [text, setText] = useState('');
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const debouncedText = useDebouncedValue(text);
  const result = topicTextSchema.safeParse(text);

  function handleSubmit(): void {
    setIsErrorVisible(!result.success);
    if (result.success) {
      Keyboard.dismiss();
      setText('');
      onSubmit(result.data);
    }
  }

  return (
    <>
      <TabletOwl mood="thinking" />
      <Card style={styles.card}>
        <AppText role="heading" variant="heading">
          What are you curious about?
        </AppText>
        <AppText tone="textSecondary">
          An AI model writes a few posts on it, just for you. You can ask for{' '}
          {MAX_TOPIC_COUNT_PER_DAY} topics a day.
        </AppText>
        <OutlinedField
          label="Topic"
          value={text}
          errorMessage={isErrorVisible ? result.error?.issues[0]?.message : undefined}
          enterKeyHint="send"
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
        />
        <PrimaryButton label="Create posts" onPress={handleSubmit} />
      </Card>
      {text === '' && (
        <ExampleChipSection title="Need an idea?" examples={examples} onSelect={setText} />
      )}
      {topicTextSchema.safeParse(debouncedText).success && (
        <TopicSuggestions query={debouncedText} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, borderRadius: RADIUS.lg },
});
