import { useNavigation } from '@react-navigation/native';
import type { Course } from '@tawny/domain/content';
import { getCourseProgress } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CourseOutline } from './CourseOutline';
import { CourseSummary } from './CourseSummary';
import { useLayout } from '../../context/LayoutContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { formatLessonProgress } from '../../utils/text/formatLessonProgress';
import { Card } from '../Card';

interface CourseCardProps {
  course: Course;
}

export function CourseCard({ course }: CourseCardProps): ReactNode {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const progressText = formatLessonProgress(getCourseProgress(useProgress(), course));
  return (
    <Card
      aria-label={`${course.title}, level ${course.level}, ${progressText}. ${course.goal}`}
      onPress={() => navigation.navigate('Trail', { courseId: course.id })}
      style={styles.card}
    >
      <CourseSummary course={course} />
      {isTablet && <CourseOutline course={course} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
