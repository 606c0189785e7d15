import { MAX_QUESTION_LENGTH } from '@tawny/domain/api';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import { useTheme } from '../context/ThemeContext';
import {
  BRAND,
  FONT_FAMILY,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACE,
  TEXT_VARIANTS,
} from '../theme';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactNode {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.brand : colors.track;
  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor }, style]}>
      <Glyph name="search-outline" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxLength={MAX_QUESTION_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        cursorColor={BRAND.fill}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        >
          <Glyph name="close-circle" size={20} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
  // The field's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACE.sm,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
});
