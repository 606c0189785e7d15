import { use, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { getOptionColors } from './optionColors';
import { StatusMark } from './StatusMark';
import { useTheme } from '../../context/ThemeContext';
import { BRAND, FONT_FAMILY, MAX_CONTROL_FONT_SCALE, RADIUS, SPACE } from '../../theme';
import type { CheckedAnswer } from '../../utils/lesson/lessonSession';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { StepScrollContext } from '../Lesson/StepScroll';

interface AnswerFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  unit?: string;
  status: CheckedAnswer['status'] | undefined;
  errorMessage: string | undefined;
}

export function AnswerField({
  label,
  unit = '',
  status,
  errorMessage,
  ...inputProps
}: AnswerFieldProps): ReactNode {
  const { scheme, colors } = useTheme();
  const scrollRef = use(StepScrollContext);
  const [isFocused, setIsFocused] = useState(false);
  const { backgroundColor, color } = getOptionColors(colors, status);
  const borderColor = errorMessage
    ? colors.danger
    : getOptionColors(colors, status, isFocused).borderColor;
  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="overline" tone="textSecondary">
        {label}
      </AppText>
      <View style={[styles.field, { backgroundColor, borderColor }]}>
        <TextInput
          aria-label={unit ? `${label}, in ${unit}` : label}
          editable={!status}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          submitBehavior="submit"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={BRAND.fill}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color }]}
          {...inputProps}
        />
        {unit !== '' && (
          <AppText
            aria-hidden
            variant="smallProse"
            tone="textSecondary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.unit}
          >
            {unit}
          </AppText>
        )}
        {status && <StatusMark status={status} />}
      </View>
      {errorMessage !== undefined && (
        <View onLayout={() => scrollRef?.current?.scrollToEnd()} style={styles.error}>
          <Glyph name="alert-circle" size={18} color={colors.danger} />
          <AppText role="alert" variant="smallLabel" tone="danger" style={styles.errorText}>
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingRight: SPACE.lg,
    borderWidth: 2,
    borderRadius: RADIUS.md,
  },
  // The field's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 60,
    paddingLeft: SPACE.lg,
    fontFamily: FONT_FAMILY.prose,
    fontSize: 22,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { maxWidth: '45%', textAlign: 'right' },
  error: { flexDirection: 'row', gap: SPACE.xs },
  errorText: { flex: 1 },
});
