import type { Tint } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';

const OWL_WINDOW_HEIGHT_FRACTION = 0.17;
const TAIL_SIZE = 22;

interface OwlNarrationProps {
  tint: Tint;
  children: ReactNode;
}

/** A speech bubble above the learner's owl, for a step that has no picture of its own. */
export function OwlNarration({ tint, children }: OwlNarrationProps): ReactNode {
  const { colors } = useTheme();
  const owlSize = Math.round(useWindowDimensions().height * OWL_WINDOW_HEIGHT_FRACTION);
  const backgroundColor = colors.tints[tint];
  return (
    <View style={styles.narration}>
      <View style={[styles.bubble, { backgroundColor }]}>
        <View style={[styles.tail, { backgroundColor, left: (owlSize - TAIL_SIZE) / 2 }]} />
        {children}
      </View>
      <AnimatedLearnerOwl size={owlSize} mood="idle" />
    </View>
  );
}

const styles = StyleSheet.create({
  narration: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
  bubble: { gap: SPACE.lg, padding: SPACE.lg, borderRadius: RADIUS.lg },
  tail: {
    position: 'absolute',
    bottom: -TAIL_SIZE / 2,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderBottomRightRadius: SPACE.xs,
    transform: [{ rotate: '45deg' }],
  },
});
