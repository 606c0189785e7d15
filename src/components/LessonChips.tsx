import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { Glyph } from './Glyph';
import { IconTile } from './IconTile';
import { useCatalogue } from '../context/ContentContext';
import { useOpenLesson } from '../hooks/lesson/useOpenLesson';
import { SPACE } from '../theme';

interface LessonChipsProps {
  lessonIds: readonly string[];
}

/** Links to those of `lessonIds` that the local catalogue has. */
export function LessonChips({ lessonIds }: LessonChipsProps): ReactNode {
  const catalogue = useCatalogue();
  const openLesson = useOpenLesson();
  const lessons = lessonIds.flatMap((lessonId) => catalogue.findLesson(lessonId) ?? []);
  if (lessons.length === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {lessons.map(({ id, title, course, subject }) => (
        <Chip
          key={id}
          label={title}
          aria-label={`Lesson: ${title}`}
          leading={
            <IconTile icon={catalogue.icons[course.icon]} tint={subject.tint} size={28} isRound />
          }
          trailing={<Glyph name="chevron-forward" size={16} />}
          onPress={() => openLesson(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
