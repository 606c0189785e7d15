import bullseye from '@iconify-icons/fluent-emoji-flat/bullseye';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import { getStreakDays, PASS_MARK } from '@tawny/domain/progress';
import { SET_SIZE } from '@tawny/domain/training';
import type { TrainingSession } from '@tawny/domain/training';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProgress } from '../../hooks/progress/useProgress';
import { useNow } from '../../hooks/useNow';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EndLayout } from '../Lesson/EndLayout';
import { SecondaryActions } from '../Lesson/SecondaryActions';
import { StepFooter } from '../Lesson/StepFooter';
import { LessonChips } from '../LessonChips';
import { StatTile } from '../StatTile';

interface SetSummaryProps {
  session: TrainingSession;
  onContinue: () => void;
  onClose: () => void;
}

export function SetSummary({ session, onContinue, onClose }: SetSummaryProps): ReactNode {
  const streakDays = getStreakDays(useProgress(), useNow());
  const missedEntries = session.history.slice(-SET_SIZE).filter(({ isCorrect }) => !isCorrect);
  const correctCount = SET_SIZE - missedEntries.length;
  return (
    <EndLayout
      mood={correctCount / SET_SIZE >= PASS_MARK ? 'celebrating' : 'encouraging'}
      title="Set done"
      message="That counts for today’s streak."
      footer={
        <StepFooter label="Keep training" onPress={onContinue}>
          <SecondaryActions actions={[{ label: 'Finish for now', onPress: onClose }]} />
        </StepFooter>
      }
    >
      <View style={styles.tiles}>
        <StatTile icon={bullseye} value={`${correctCount} of ${SET_SIZE}`} unit="correct" />
        <StatTile icon={fire} value={String(streakDays)} unit="day streak" />
      </View>
      {missedEntries.length > 0 && (
        <Card style={styles.lessons}>
          <AppText variant="overline" tone="brand">
            Worth another look
          </AppText>
          <LessonChips lessonIds={[...new Set(missedEntries.map(({ lessonId }) => lessonId))]} />
        </Card>
      )}
    </EndLayout>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACE.md },
  lessons: { gap: SPACE.xs, padding: SPACE.md },
});
