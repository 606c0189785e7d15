import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE, TEXT_VARIANTS } from '../../theme';
import { MAX_PROJECT_STDIN_LENGTH } from '../../utils/studio/codeProjects';
import { AppText } from '../AppText';
import { PrimaryButton } from '../PrimaryButton';
import { Sheet } from '../Sheet';

interface InputSheetProps {
  isVisible: boolean;
  stdin: string;
  onChange: (stdin: string) => void;
  onRun: () => void;
  onClose: () => void;
}

export function InputSheet({
  isVisible,
  stdin,
  onChange,
  onRun,
  onClose,
}: InputSheetProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <Sheet title="Input" isVisible={isVisible} onClose={onClose}>
      <AppText tone="textSecondary">
        Type your answers in advance, one on each line. Your program reads them in order.
      </AppText>
      <TextInput
        aria-label="Lines of input"
        value={stdin}
        onChangeText={onChange}
        multiline
        maxLength={MAX_PROJECT_STDIN_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        keyboardAppearance={scheme}
        style={[styles.input, { color: colors.text, borderColor: colors.textSecondary }]}
      />
      <PrimaryButton label="Run with this input" onPress={onRun} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_VARIANTS.code,
    height: 104,
    padding: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.md,
    textAlignVertical: 'top',
  },
});
