import type { Subject } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalogue } from '../../context/ContentContext';
import { SPACE } from '../../theme';
import { ChoiceCard } from '../ChoiceCard';

const SELF_RATINGS = [
  { level: 1, title: 'I know a little' },
  { level: 2, title: 'I know the basics' },
  { level: 3, title: 'I took it at school' },
  { level: 4, title: 'I know it well' },
  { level: 5, title: 'I’ve studied it in depth' },
];

interface LevelPickerProps {
  subject: Subject;
  level: number;
  onSelect: (level: number) => void;
}

/** Offers a self-rating for each level at which `subject` has a course. */
export function LevelPicker({ subject, level, onSelect }: LevelPickerProps): ReactNode {
  const catalogue = useCatalogue();
  const courses = catalogue.listCourses(subject.id);
  return (
    <View role="radiogroup" aria-label="Your level" style={styles.options}>
      {SELF_RATINGS.map((rating) => {
        const course = courses.find((candidate) => candidate.level === rating.level);
        return (
          course && (
            <ChoiceCard
              key={rating.level}
              icon={catalogue.icons[course.icon]}
              tint={subject.tint}
              title={rating.title}
              detail={`Level ${rating.level} · ${course.title}`}
              isSelected={rating.level === level}
              onSelect={() => onSelect(rating.level)}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.md },
});
