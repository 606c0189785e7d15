import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { FONT_FAMILY, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface NumberKeyProps {
  symbol: string;
  label: string;
  onPress: () => void;
}

export function NumberKey({ symbol, label, onPress }: NumberKeyProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.key, { backgroundColor: colors.card, borderColor: colors.track }]}
    >
      <AppText variant="smallProse" style={styles.symbol}>
        {symbol}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderRadius: RADIUS.sm,
  },
  symbol: { fontFamily: FONT_FAMILY.proseBold },
});
