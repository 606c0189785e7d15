import { useNavigation } from '@react-navigation/native';
import type { Catalogue, Course, LessonSummary } from '@tawny/domain/content';
import { getCourseProgress } from '@tawny/domain/progress';
import type { Progress } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalogue } from '../../context/ContentContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useLessonResumeFraction } from '../../hooks/lesson/useLessonResumeFraction';
import { useProgress } from '../../hooks/progress/useProgress';
import { BRAND, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Glyph } from '../Glyph';
import { HorizontalGradient } from '../HorizontalGradient';
import { IconTile } from '../IconTile';
import { ProgressBar } from '../ProgressBar';

function describeCourseAction(catalogue: Catalogue, progress: Progress, course: Course): string {
  if (getCourseProgress(progress, course).doneCount > 0) {
    return 'Continue';
  }
  const hasCompleteCourse = catalogue
    .listCourses(course.subjectId)
    .some((subjectCourse) => getCourseProgress(progress, subjectCourse).isComplete);
  return hasCompleteCourse ? 'Next course' : 'Start';
}

interface ContinueCardProps {
  lesson: LessonSummary;
}

export function ContinueCard({ lesson }: ContinueCardProps): ReactNode {
  const { course, subject } = lesson;
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const catalogue = useCatalogue();
  const progress = useProgress();
  const resumeFraction = useLessonResumeFraction(lesson.id);
  const isResumable = resumeFraction !== undefined;
  const { doneCount, lessonCount } = getCourseProgress(progress, course);
  const fraction = resumeFraction ?? doneCount / lessonCount;
  const action = isResumable ? 'Continue' : describeCourseAction(catalogue, progress, course);

  return (
    <Card
      aria-label={`${action}: ${lesson.title}, ${course.title}, ${lesson.minutes} min`}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      style={styles.card}
    >
      {!isLargeText && <IconTile icon={catalogue.icons[subject.icon]} tint={subject.tint} />}
      <View style={styles.details}>
        <AppText variant="overline" tone="brand">{`${action} · ${lesson.minutes} min`}</AppText>
        <AppText variant="label">{lesson.title}</AppText>
        {fraction > 0 ? (
          <ProgressBar
            fraction={fraction}
            label={isResumable ? 'Lesson progress' : 'Course progress'}
            style={styles.progressBar}
          />
        ) : (
          <AppText variant="caption" tone="textSecondary">
            {course.title}
          </AppText>
        )}
      </View>
      <HorizontalGradient colors={BRAND.buttonGradient} style={styles.playCircle}>
        <Glyph name="play" size={20} color={BRAND.onGradient} />
      </HorizontalGradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  details: { flex: 1 },
  progressBar: { marginTop: SPACE.sm },
  // The padding centres the play triangle optically.
  playCircle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: RADIUS.pill,
  },
});
