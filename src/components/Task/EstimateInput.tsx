import type { EstimateTask } from '@tawny/domain/content';
import { formatExact } from '@tawny/domain/expressions';
import { DEFAULT_TOLERANCE } from '@tawny/domain/grading';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';

import { AnswerField } from './AnswerField';
import { NumberKey } from './NumberKey';
import type { TaskInputProps } from './taskInputProps';
import { SPACE } from '../../theme';
import { appendPowerOfTen, toggleSign } from '../../utils/task/numberEntry';
import { AppText } from '../AppText';

function describeTolerance(tolerance = DEFAULT_TOLERANCE): string {
  return tolerance === 0
    ? 'Give the exact number'
    : `Within ${formatExact(tolerance * 100)}% counts`;
}

/** The decimal keypad has no minus or exponent key, so the component supplies both. */
export function EstimateInput({
  task,
  value,
  status,
  errorMessage,
  onChange,
  onSubmit,
}: TaskInputProps<EstimateTask, string>): ReactNode {
  const inputRef = useRef<TextInput>(null);

  function replaceText(text: string): void {
    onChange(text);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <AnswerField
        ref={inputRef}
        label="Your answer"
        placeholder={task.unit ? 'Number' : 'Type a number'}
        unit={task.unit}
        inputMode="decimal"
        value={value}
        status={status}
        errorMessage={errorMessage}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {!status && (
        <View style={styles.keys}>
          <NumberKey
            symbol="+/−"
            label="Change sign"
            onPress={() => replaceText(toggleSign(value))}
          />
          <NumberKey
            symbol="×10ⁿ"
            label="Times ten to the power of"
            onPress={() => replaceText(appendPowerOfTen(value))}
          />
          <AppText variant="caption" tone="textSecondary" style={styles.tolerance}>
            {describeTolerance(task.tolerance)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md },
  keys: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  tolerance: { flexGrow: 1, textAlign: 'right' },
});
