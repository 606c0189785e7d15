import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCatalogue } from '../../context/ContentContext';
import { useOpenLesson } from '../../hooks/lesson/useOpenLesson';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { Touchable } from '../Touchable';

interface PostLessonLinkProps {
  lessonId: string;
}

export function PostLessonLink({ lessonId }: PostLessonLinkProps): ReactNode {
  const lesson = useCatalogue().findLesson(lessonId);
  const openLesson = useOpenLesson();
  return (
    lesson && (
      <Touchable
        aria-label={`Lesson: ${lesson.title}`}
        onPress={() => openLesson(lessonId)}
        style={styles.link}
      >
        <AppText
          variant="smallLabel"
          tone="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          Lesson
        </AppText>
        <Glyph name="chevron-forward" size={16} />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center' },
});
