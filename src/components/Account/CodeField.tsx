import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@tawny/domain/api';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';

/** iOS delivers no touch, and so no paste menu, to a view with an opacity of 0.01 or less. */
const INPUT_OPACITY = 0.02;

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
}

/** One invisible input over a box per digit, so that autofill, paste and deletion work as usual. */
export function CodeField({ code, onChange }: CodeFieldProps): ReactNode {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : undefined;
  const activeColors = { borderColor: colors.brand, backgroundColor: colors.brandSoft };
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex ? activeColors : { borderColor: colors.textSecondary },
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        // `maxLength` would cut a pasted "123 456" before its space is removed.
        onChangeText={(text) => onChange(normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        keyboardAppearance={scheme}
        style={[StyleSheet.absoluteFill, { opacity: INPUT_OPACITY, color: colors.card }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.sm,
  },
});
