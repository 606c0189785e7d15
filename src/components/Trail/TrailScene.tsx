import { useNavigation } from '@react-navigation/native';
import type { Course, LessonSummary } from '@tawny/domain/content';
import type { LessonState } from '@tawny/domain/progress';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LockedLessonNotice } from './LockedLessonNotice';
import { Starfield } from './Starfield';
import { Trail } from './Trail';
import { useLayout } from '../../context/LayoutContext';
import { RADIUS, SPACE, TRAIL_COLORS } from '../../theme';
import { Card } from '../Card';
import { CourseSummary } from '../Learn/CourseSummary';

const SUMMARY_WIDTH = 380;
const SUMMARY_MIN_CONTENT_WIDTH = 820;

interface TrailSceneProps {
  course: Course;
}

/** The night sky with the trail and, on a wide screen, the course summary beside it. */
export function TrailScene({ course }: TrailSceneProps): ReactNode {
  const navigation = useNavigation();
  const { contentWidth } = useLayout();
  const [lockedLesson, setLockedLesson] = useState<LessonSummary>();
  const hasSummary = contentWidth >= SUMMARY_MIN_CONTENT_WIDTH;

  function handleLessonPress(lesson: LessonSummary, state: LessonState): void {
    if (state === 'locked') {
      setLockedLesson(lesson);
    } else {
      setLockedLesson(undefined);
      navigation.navigate('Lesson', { lessonId: lesson.id });
    }
  }

  return (
    <View style={styles.scene}>
      <Starfield />
      {hasSummary && (
        <ScrollView style={styles.summaryColumn}>
          <Card style={styles.summary}>
            <CourseSummary course={course} />
          </Card>
        </ScrollView>
      )}
      <View style={styles.trailColumn}>
        <Trail
          course={course}
          availableWidth={contentWidth - (hasSummary ? SUMMARY_WIDTH : 0)}
          onLessonPress={handleLessonPress}
        />
        {lockedLesson && (
          <LockedLessonNotice lesson={lockedLesson} onDismiss={() => setLockedLesson(undefined)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, flexDirection: 'row' },
  summaryColumn: { width: SUMMARY_WIDTH, flexGrow: 0 },
  summary: {
    marginVertical: SPACE.xxl,
    marginLeft: SPACE.xxl,
    padding: SPACE.xl,
    borderRadius: RADIUS.lg,
    backgroundColor: TRAIL_COLORS.panel,
  },
  trailColumn: { flex: 1 },
});
