import type { Course } from '@tawny/domain/content';
import { getLessonStates } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MiniatureTrail } from './MiniatureTrail';
import { ThemeContext } from '../../context/ThemeContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { RADIUS, SPACE, TRAIL_COLORS } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface TrailPositionCardProps {
  course: Course;
}

export function TrailPositionCard({ course }: TrailPositionCardProps): ReactNode {
  const states = getLessonStates(useProgress(), course);
  const nextIndex = states.indexOf('available');
  const nextTitle = course.lessonTitles[nextIndex];
  return (
    <ThemeContext value="dark">
      <Card style={styles.card}>
        <MiniatureTrail states={states} />
        <AppText variant="overline" tone="brand" isCentered>
          {nextTitle
            ? `Next: lesson ${nextIndex + 1} of ${states.length}`
            : 'The whole trail is lit'}
        </AppText>
        <AppText variant="heading" isCentered>
          {nextTitle ?? course.title}
        </AppText>
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, borderRadius: RADIUS.lg, backgroundColor: TRAIL_COLORS.panel },
});
