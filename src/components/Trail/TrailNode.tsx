import type { LessonState } from '@tawny/domain/progress';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TRAIL_COLORS } from '../../theme';
import { NEXT_NODE_SIZE, NODE_SIZE } from '../../utils/trail/trailLayout';
import { Glyph } from '../Glyph';

const HALO_WIDTH = SPACE.sm;

interface TrailNodeProps {
  state: LessonState;
  isNext: boolean;
}

export function TrailNode({ state, isNext }: TrailNodeProps): ReactNode {
  switch (state) {
    case 'done':
      return (
        <View style={styles.glow}>
          <LinearGradient colors={TRAIL_COLORS.doneGradient} style={styles.node}>
            <Glyph name="checkmark-sharp" size={26} color={TRAIL_COLORS.doneGlyph} />
          </LinearGradient>
        </View>
      );
    case 'available':
      return (
        <View style={[styles.node, styles.glow, styles.available, isNext && styles.next]}>
          <Glyph name="play" size={isNext ? 32 : 24} color={TRAIL_COLORS.availableGlyph} />
        </View>
      );
    case 'locked':
      return (
        <View style={[styles.node, styles.locked]}>
          <Glyph name="lock-closed" size={22} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  glow: { borderRadius: RADIUS.pill, boxShadow: TRAIL_COLORS.nodeShadow },
  // The padding centres the play triangle optically.
  available: { paddingLeft: SPACE.xs, backgroundColor: TRAIL_COLORS.availableNode },
  next: {
    width: NEXT_NODE_SIZE - 2 * HALO_WIDTH,
    height: NEXT_NODE_SIZE - 2 * HALO_WIDTH,
    margin: HALO_WIDTH,
  },
  locked: {
    borderWidth: 1.5,
    borderColor: TRAIL_COLORS.unlitPath,
    backgroundColor: TRAIL_COLORS.lockedNode,
  },
});
