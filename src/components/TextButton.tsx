import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, SPACE } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A secondary action below a `PrimaryButton`. */
export function TextButton({ label, onPress, isDisabled = false }: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.button}>
      <AppText
        variant="label"
        tone={isDisabled ? 'textSecondary' : 'brand'}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
});
