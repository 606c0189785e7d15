import { useNavigation } from '@react-navigation/native';
import type { LessonSummary } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalogue } from '../../context/ContentContext';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

interface SuggestedLessonCardProps {
  lesson: LessonSummary;
}

export function SuggestedLessonCard({ lesson }: SuggestedLessonCardProps): ReactNode {
  const { subject } = lesson;
  const navigation = useNavigation();
  const { icons } = useCatalogue();
  const durationText = `${lesson.minutes} min`;
  return (
    <Card
      aria-label={`${lesson.title}, ${subject.name}, ${durationText}`}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      style={styles.card}
    >
      <View style={styles.iconRow}>
        <IconTile icon={icons[subject.icon]} tint={subject.tint} />
        <AppText variant="smallLabel" tone="brand">
          {durationText}
        </AppText>
      </View>
      <AppText variant="label">{lesson.title}</AppText>
      <AppText variant="caption" tone="textSecondary">
        {subject.name}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACE.sm },
});
