import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { ELEVATION, RADIUS } from '../../theme';
import { Glyph } from '../Glyph';
import { Touchable } from '../Touchable';

interface ScrollDownButtonProps {
  onPress: () => void;
}

/** Floats at the bottom of a scroll view, because content that is cut off can look complete. */
export function ScrollDownButton({ onPress }: ScrollDownButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label="Scroll down" onPress={onPress} style={styles.button}>
      <View style={[styles.disc, { backgroundColor: colors.text }]}>
        <Glyph name="arrow-down" size={18} color={colors.card} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  disc: { padding: 6, borderRadius: RADIUS.pill, ...ELEVATION.raised },
});
