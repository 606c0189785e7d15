import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useOpenLesson } from '../../hooks/lesson/useOpenLesson';
import { useSuggestedLessons } from '../../hooks/progress/useSuggestedLessons';
import { MAX_BAR_FONT_SCALE, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { LearnerOwl } from '../Owl/LearnerOwl';
import { PrimaryButton } from '../PrimaryButton';
import { TextButton } from '../TextButton';

interface CaughtUpCardProps {
  onShowOlder: () => void;
}

export function CaughtUpCard({ onShowOlder }: CaughtUpCardProps): ReactNode {
  const [lesson] = useSuggestedLessons();
  const openLesson = useOpenLesson();
  const isLargeText = useIsLargeText();
  const suggestion = lesson ? ` If you have ${lesson.minutes} minutes, try “${lesson.title}”.` : '';
  return (
    <View style={styles.card}>
      {!isLargeText && <LearnerOwl size={140} />}
      <AppText role="heading" variant="title" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        You’re all caught up
      </AppText>
      <AppText tone="textSecondary" isCentered style={styles.detail}>
        This is a good place to stop.{suggestion}
      </AppText>
      {lesson && (
        <PrimaryButton
          label="Start the lesson"
          onPress={() => openLesson(lesson.id)}
          style={styles.button}
        />
      )}
      <TextButton label="Show older posts" onPress={onShowOlder} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  detail: { flexShrink: 1 },
  button: { alignSelf: 'stretch', marginTop: SPACE.md },
});
