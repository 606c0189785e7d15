import type { GapTask } from '@tawny/domain/content';
import { MAX_INPUT_LENGTH } from '@tawny/domain/grading';
import { stripInlineMarkup } from '@tawny/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerField } from './AnswerField';
import { GapSentence } from './GapSentence';
import { OptionCard } from './OptionCard';
import type { TaskInputProps } from './taskInputProps';
import { SPACE } from '../../theme';

/** The answers that the decimal keypad can type: it has no minus key. */
const UNSIGNED_NUMBER_PATTERN = /^\d+(\.\d+)?$/;

export function GapInput({
  task,
  options,
  value,
  status,
  statusByItem,
  errorMessage,
  onChange,
  onSubmit,
}: TaskInputProps<GapTask, string>): ReactNode {
  const hasWordBank = options.length > 0;
  const isNumeric = UNSIGNED_NUMBER_PATTERN.test(task.answer);
  const gapText = hasWordBank ? stripInlineMarkup(value) : value.trim().slice(0, MAX_INPUT_LENGTH);
  return (
    <View style={styles.container}>
      <GapSentence prompt={task.prompt} gapText={gapText} status={status} />
      {hasWordBank ? (
        <View role="radiogroup" aria-label="Word bank" style={styles.wordBank}>
          {options.map((option) => (
            <OptionCard
              key={option}
              role="radio"
              aria-checked={option === value}
              text={option}
              layout="tile"
              isSelected={option === value}
              status={statusByItem.get(option)}
              disabled={status !== undefined}
              onPress={() => onChange(option === value ? '' : option)}
              style={styles.word}
            />
          ))}
        </View>
      ) : (
        <AnswerField
          label="Your answer"
          placeholder={isNumeric ? 'Type a number' : 'Type what’s missing'}
          inputMode={isNumeric ? 'decimal' : 'text'}
          enterKeyHint="done"
          value={value}
          status={status}
          errorMessage={errorMessage}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xl },
  wordBank: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.md },
  word: { minWidth: 72, maxWidth: '100%', minHeight: 50, paddingHorizontal: SPACE.lg },
});
