import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../theme';
import type { CheckedAnswer } from '../../utils/lesson/lessonSession';
import { Glyph } from '../Glyph';
import type { GlyphName } from '../Glyph';

export const STATUS_MARK_SIZE = 22;

interface StatusMarkProps {
  status: CheckedAnswer['status'];
  incorrectGlyph?: GlyphName;
  style?: StyleProp<ViewStyle>;
}

/** Shows a result by shape, so that it does not depend on colour alone. */
export function StatusMark({
  status,
  incorrectGlyph = 'close',
  style,
}: StatusMarkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Animated.View
      entering={ZoomIn}
      style={[styles.mark, { backgroundColor: colors[status] }, style]}
    >
      <Glyph
        name={status === 'correct' ? 'checkmark' : incorrectGlyph}
        size={15}
        color={colors.card}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: STATUS_MARK_SIZE,
    height: STATUS_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
