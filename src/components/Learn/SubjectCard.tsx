import { useNavigation } from '@react-navigation/native';
import type { Subject } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from './ProgressRing';
import { useCatalogue } from '../../context/ContentContext';
import { useSubjectProgress } from '../../hooks/progress/useSubjectProgress';
import { SPACE } from '../../theme';
import { formatCount } from '../../utils/text/formatCount';
import { formatLessonProgress } from '../../utils/text/formatLessonProgress';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

interface SubjectCardProps {
  subject: Subject;
}

export function SubjectCard({ subject }: SubjectCardProps): ReactNode {
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const progress = useSubjectProgress(subject.id);
  const courseCountText = formatCount(catalogue.listCourses(subject.id).length, 'course');
  return (
    <Card
      aria-label={`${subject.name}, ${courseCountText}, ${formatLessonProgress(progress)}`}
      onPress={() => navigation.navigate('Subject', { subjectId: subject.id })}
      style={styles.card}
    >
      <View style={styles.iconRow}>
        <IconTile icon={catalogue.icons[subject.icon]} tint={subject.tint} />
        {progress.doneCount > 0 && (
          <ProgressRing fraction={progress.doneCount / progress.lessonCount} />
        )}
      </View>
      <AppText variant="label">{subject.name}</AppText>
      <AppText variant="caption" tone="textSecondary">
        {courseCountText}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  iconRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACE.sm,
  },
});
