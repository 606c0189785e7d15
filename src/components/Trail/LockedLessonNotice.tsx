import type { LessonSummary } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useOpenLesson } from '../../hooks/lesson/useOpenLesson';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACE, TRAIL_COLORS } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { GlyphButton } from '../GlyphButton';
import { LearnerOwl } from '../Owl/LearnerOwl';

interface LockedLessonNoticeProps {
  lesson: LessonSummary;
  onDismiss: () => void;
}

export function LockedLessonNotice({ lesson, onDismiss }: LockedLessonNoticeProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const openLesson = useOpenLesson();
  const previousTitle = lesson.course.lessonTitles[lesson.index - 1];
  const message = `Finish “${previousTitle}” and I’ll open “${lesson.title}” for you.`;

  useAnnouncement(message);

  function openPreview(): void {
    onDismiss();
    openLesson(lesson.id);
  }

  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.container, { bottom: insets.bottom + SPACE.lg }]}
    >
      <Card style={styles.card}>
        {!isLargeText && <LearnerOwl size={48} />}
        <View style={styles.message}>
          <AppText variant="smallLabel">{message}</AppText>
          <Chip label="Preview it now" onPress={openPreview} />
        </View>
        <GlyphButton glyph="close" label="Dismiss" onPress={onDismiss} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    borderColor: TRAIL_COLORS.unlitPath,
    backgroundColor: TRAIL_COLORS.panel,
  },
  message: { flex: 1, alignItems: 'flex-start', gap: SPACE.xs },
});
