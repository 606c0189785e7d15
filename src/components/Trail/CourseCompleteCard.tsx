import { StackActions, useNavigation } from '@react-navigation/native';
import type { Course } from '@tawny/domain/content';
import { findNextCourse } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCatalogue } from '../../context/ContentContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { BRAND, RADIUS, SPACE, TRAIL_COLORS } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';
import { PrimaryButton } from '../PrimaryButton';

interface CourseCompleteCardProps {
  course: Course;
}

export function CourseCompleteCard({ course }: CourseCompleteCardProps): ReactNode {
  const navigation = useNavigation();
  const nextCourse = findNextCourse(useCatalogue(), useProgress(), course);
  return (
    <Card style={styles.card}>
      <AnimatedLearnerOwl size={112} mood="celebrating" />
      <AppText role="heading" variant="title" isCentered>
        Course complete
      </AppText>
      <AppText tone="textSecondary" isCentered>
        {nextCourse
          ? `Up next: ${nextCourse.title}`
          : 'You’ve finished every course in this subject.'}
      </AppText>
      {nextCourse ? (
        <PrimaryButton
          label="Go to the next course"
          onPress={() =>
            navigation.dispatch(StackActions.replace('Trail', { courseId: nextCourse.id }))
          }
          style={styles.action}
        />
      ) : (
        <PrimaryButton
          label="Explore other subjects"
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Learn' }))}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACE.xs,
    marginHorizontal: SPACE.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.lg,
    borderColor: BRAND.fill,
    backgroundColor: TRAIL_COLORS.panel,
    boxShadow: TRAIL_COLORS.nodeShadow,
  },
  action: { alignSelf: 'stretch', marginTop: SPACE.md },
});
