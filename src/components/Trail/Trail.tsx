import type { Course, LessonSummary } from '@tawny/domain/content';
import { getLessonProgress, isLessonDone } from '@tawny/domain/progress';
import type { LessonState } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { CourseCompleteCard } from './CourseCompleteCard';
import { TrailRow } from './TrailRow';
import { useScrollToRow } from './useScrollToRow';
import { useCatalogue } from '../../context/ContentContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useScrollBottomPadding } from '../../hooks/layout/useScrollBottomPadding';
import { useProgress } from '../../hooks/progress/useProgress';
import { SPACE } from '../../theme';

const MAX_TRAIL_WIDTH = 520;

interface TrailProps {
  course: Course;
  availableWidth: number;
  onLessonPress: (lesson: LessonSummary, state: LessonState) => void;
}

export function Trail({ course, availableWidth, onLessonPress }: TrailProps): ReactNode {
  const lessons = useCatalogue().listLessons(course);
  const progress = useProgress();
  const isLargeText = useIsLargeText();
  const paddingBottom = useScrollBottomPadding();
  const nextIndex = lessons.find(({ id }) => !isLessonDone(progress, id))?.index ?? lessons.length;
  const { scrollRef, handleRowLayout } = useScrollToRow(nextIndex);
  const width = Math.min(availableWidth, MAX_TRAIL_WIDTH);

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {lessons.map((lesson) => {
        const { state } = getLessonProgress(progress, course, lesson.id);
        return (
          <View
            key={lesson.id}
            testID={`trail-row-${lesson.id}`}
            onLayout={(event) => handleRowLayout(lesson.index, event)}
            style={{ width }}
          >
            <TrailRow
              lesson={lesson}
              state={state}
              nextIndex={nextIndex}
              metrics={{ width, isLargeText }}
              onPress={() => onLessonPress(lesson, state)}
            />
          </View>
        );
      })}
      {nextIndex === lessons.length && (
        <View onLayout={(event) => handleRowLayout(lessons.length, event)} style={{ width }}>
          <CourseCompleteCard course={course} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingTop: SPACE.xxl },
});
