import type { LessonSummary } from '@tawny/domain/content';
import type { LessonState } from '@tawny/domain/progress';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PulsingHalo } from './PulsingHalo';
import { TrailLessonButton } from './TrailLessonButton';
import { TrailSegment } from './TrailSegment';
import { SPACE } from '../../theme';
import { layOutNode, layOutSegment, ROW_GAP } from '../../utils/trail/trailLayout';
import type { TrailMetrics } from '../../utils/trail/trailLayout';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';

const OWL_SIZE = 76;

interface TrailRowProps {
  lesson: LessonSummary;
  state: LessonState;
  /** The index of the first lesson that is not done, or the lesson count in a complete course. */
  nextIndex: number;
  metrics: TrailMetrics;
  onPress: () => void;
}

/** One lesson and the segment of the path that leaves it. */
export function TrailRow({ lesson, state, nextIndex, metrics, onPress }: TrailRowProps): ReactNode {
  const [rowHeight, setRowHeight] = useState(0);
  const isNext = lesson.index === nextIndex;
  const isBeforeNext = lesson.index + 1 === nextIndex;
  const isLast = lesson.id === lesson.course.lessonIds.at(-1);

  const node = layOutNode(lesson.index, isNext, metrics);
  // In a complete course the last segment ends at the top of the card below the trail.
  const segmentEnd = isLast
    ? { x: metrics.width / 2, size: 0 }
    : layOutNode(lesson.index + 1, isBeforeNext, metrics);
  const isMirrored = node.labelSide === 'left';
  const marginWidth = (isMirrored ? metrics.width - node.x : node.x) - node.size / 2;
  const owl = isNext && <AnimatedLearnerOwl size={OWL_SIZE} mood="idle" />;

  return (
    <View
      onLayout={({ nativeEvent }) => setRowHeight(nativeEvent.layout.height)}
      style={[styles.row, isMirrored && styles.mirroredRow]}
    >
      {(!isLast || isBeforeNext) && (
        <TrailSegment
          segment={layOutSegment(node, segmentEnd, rowHeight)}
          isLit={state === 'done'}
          isAnimated={isBeforeNext}
        />
      )}
      {isNext && <PulsingHalo centerX={node.x} />}
      <View style={{ width: marginWidth, alignItems: isMirrored ? 'flex-start' : 'flex-end' }}>
        {node.owlPosition === 'opposite' && owl}
      </View>
      <TrailLessonButton
        lesson={lesson}
        state={state}
        isNext={isNext}
        node={node}
        aboveLabel={node.owlPosition === 'aboveLabel' && owl}
        onPress={onPress}
      />
      <View style={styles.labelMargin} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: ROW_GAP },
  mirroredRow: { flexDirection: 'row-reverse' },
  labelMargin: { width: SPACE.lg },
});
