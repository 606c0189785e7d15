import type { LessonSummary } from '@tawny/domain/content';
import type { LessonState } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { TrailNode } from './TrailNode';
import { SPACE } from '../../theme';
import type { NodeLayout } from '../../utils/trail/trailLayout';
import { AppText } from '../AppText';

interface TrailLessonButtonProps {
  lesson: LessonSummary;
  state: LessonState;
  isNext: boolean;
  node: NodeLayout;
  aboveLabel: ReactNode;
  onPress: () => void;
}

/** A node and its title, as one touch target. */
export function TrailLessonButton({
  lesson,
  state,
  isNext,
  node,
  aboveLabel,
  onPress,
}: TrailLessonButtonProps): ReactNode {
  const isMirrored = node.labelSide === 'left';
  const textStyle = isMirrored && styles.mirroredText;
  return (
    <Pressable
      // Gesture Handler's native button does not translate `role` and `aria-label`.
      accessibilityRole="button"
      accessibilityLabel={`${lesson.title}, ${state}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isMirrored && styles.mirroredButton,
        pressed && styles.pressed,
      ]}
    >
      <TrailNode state={state} isNext={isNext} />
      <View style={[styles.label, { minHeight: node.size }]}>
        {aboveLabel}
        {isNext && (
          <AppText
            variant="overline"
            tone="brand"
            style={textStyle}
          >{`Next · ${lesson.minutes} min`}</AppText>
        )}
        <AppText
          variant="label"
          tone={state === 'locked' ? 'textSecondary' : 'text'}
          style={textStyle}
        >
          {lesson.title}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  mirroredButton: { flexDirection: 'row-reverse' },
  pressed: { transform: [{ scale: 0.96 }] },
  label: { flex: 1, justifyContent: 'center' },
  mirroredText: { textAlign: 'right' },
});
