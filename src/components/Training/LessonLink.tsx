import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalogue } from '../../context/ContentContext';
import { useOpenLesson } from '../../hooks/lesson/useOpenLesson';
import { MAX_BAR_FONT_SCALE, MAX_TWO_COLUMN_WIDTH, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

interface LessonLinkProps {
  lessonId: string;
  isReview: boolean;
}

/** Names the lesson that a training task belongs to, and opens it. */
export function LessonLink({ lessonId, isReview }: LessonLinkProps): ReactNode {
  const catalogue = useCatalogue();
  const openLesson = useOpenLesson();
  const lesson = catalogue.findLesson(lessonId);
  if (!lesson) {
    return null;
  }
  const { subject, title } = lesson;
  const origin = isReview ? 'Review' : subject.name;
  return (
    <View style={styles.column}>
      <Touchable
        role="link"
        aria-label={`${origin}. Open the lesson ${title}`}
        onPress={() => openLesson(lessonId)}
        style={styles.link}
      >
        <IconTile icon={catalogue.icons[subject.icon]} tint={subject.tint} size={28} isRound />
        <AppText
          variant="smallLabel"
          tone="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {origin} · {title}
        </AppText>
        <Glyph name="chevron-forward" size={16} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_TWO_COLUMN_WIDTH,
    alignSelf: 'center',
    alignItems: 'flex-start',
    marginTop: -SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flexShrink: 1 },
});
