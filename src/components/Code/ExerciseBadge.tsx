import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, RADIUS } from '../../theme';
import type { ExerciseState } from '../../utils/studio/exerciseState';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';

const TINT_BY_STATE = { done: 'green', next: 'orange', open: 'slate' } as const;

interface ExerciseBadgeProps {
  exerciseNumber: number;
  state: ExerciseState;
}

export function ExerciseBadge({ exerciseNumber, state }: ExerciseBadgeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors.tints[TINT_BY_STATE[state]];
  const borderColor = state === 'next' ? colors.brand : backgroundColor;
  return (
    <View style={[styles.badge, { backgroundColor, borderColor }]}>
      {state === 'done' ? (
        <Glyph name="checkmark" size={20} color={colors.correct} />
      ) : (
        <AppText variant="smallLabel" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {exerciseNumber}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
