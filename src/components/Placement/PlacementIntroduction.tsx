import compass from '@iconify-icons/fluent-emoji-flat/compass';
import feather from '@iconify-icons/fluent-emoji-flat/feather';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import { useNavigation } from '@react-navigation/native';
import type { Course } from '@tawny/domain/content';
import { MAX_QUESTION_COUNT, MIN_QUESTION_COUNT } from '@tawny/domain/placement';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { EndLayout } from '../Lesson/EndLayout';
import { SecondaryActions } from '../Lesson/SecondaryActions';
import { StepFooter } from '../Lesson/StepFooter';

const NOTES = [
  {
    icon: compass,
    tint: 'blue',
    text: `${MIN_QUESTION_COUNT} to ${MAX_QUESTION_COUNT} questions that follow your answers.`,
  },
  { icon: seedling, tint: 'green', text: 'No hints. “I don’t know” is a good answer too.' },
  {
    icon: feather,
    tint: 'amber',
    text: 'Skipped lessons keep their feathers until you play them.',
  },
] as const;

interface PlacementIntroductionProps {
  course: Course;
  onStart: () => void;
}

export function PlacementIntroduction({ course, onStart }: PlacementIntroductionProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EndLayout
      mood="thinking"
      title="Find your level"
      message={`Skip what you already know in “${course.title}”.`}
      footer={
        <StepFooter label="Start the test" onPress={onStart}>
          <SecondaryActions actions={[{ label: 'Not now', onPress: () => navigation.goBack() }]} />
        </StepFooter>
      }
    >
      <Card style={styles.notes}>
        {NOTES.map(({ icon, tint, text }) => (
          <View key={text} style={styles.note}>
            <IconTile icon={icon} tint={tint} size={40} isRound />
            <AppText style={styles.text}>{text}</AppText>
          </View>
        ))}
      </Card>
    </EndLayout>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACE.sm, padding: SPACE.md },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
