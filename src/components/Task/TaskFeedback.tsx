import type { Task } from '@tawny/domain/content';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useContentBelow } from '../../hooks/layout/useContentBelow';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FONT_FAMILY, RADIUS, SPACE } from '../../theme';
import type { CheckedAnswer } from '../../utils/lesson/lessonSession';
import { createFeedback } from '../../utils/task/createFeedback';
import { AppText } from '../AppText';
import { ScrollDownButton } from '../Lesson/ScrollDownButton';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';
import { RichText } from '../RichText';

const MAX_WINDOW_HEIGHT_FRACTION = 0.36;
const LARGE_TEXT_HEIGHT_FRACTION = 0.48;

interface TaskFeedbackProps {
  task: Task;
  answer: CheckedAnswer;
  seed: number;
}

export function TaskFeedback({ task, answer, seed }: TaskFeedbackProps): ReactNode {
  const { locale } = useServices();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const maxHeight =
    height * (isLargeText ? LARGE_TEXT_HEIGHT_FRACTION : MAX_WINDOW_HEIGHT_FRACTION);
  const { hasContentBelow, getNextOffsetY, scrollProps } = useContentBelow();
  const scrollRef = useRef<ScrollView>(null);
  const { headline, misconception, solution } = createFeedback(
    task,
    answer,
    locale.getLanguageTag(),
    seed,
  );

  useAnnouncement(headline);

  return (
    <View>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        style={{ maxHeight }}
      >
        <Animated.View entering={FadeInDown} style={styles.content}>
          <View style={styles.verdict}>
            {!isLargeText && (
              <AnimatedLearnerOwl
                size={64}
                mood={answer.status === 'correct' ? 'celebrating' : 'encouraging'}
              />
            )}
            <View style={styles.verdictTexts}>
              <AppText role="heading" variant="heading" tone={answer.status}>
                {headline}
              </AppText>
              {misconception !== undefined && (
                <RichText text={misconception} variant="smallProse" />
              )}
            </View>
          </View>
          {solution && (
            <View style={[styles.solution, { backgroundColor: colors.card }]}>
              <AppText variant="overline" tone="correct">
                {solution.label}
              </AppText>
              {solution.lines.map((line) => (
                <RichText
                  key={line}
                  text={line}
                  variant="smallProse"
                  style={solution.lines.length > 1 ? styles.listLine : styles.singleLine}
                />
              ))}
            </View>
          )}
          <RichText text={task.explanation} variant="smallProse" />
        </Animated.View>
      </ScrollView>
      {hasContentBelow && <ScrollDownButton scrollRef={scrollRef} getOffsetY={getNextOffsetY} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm },
  verdict: { flexDirection: 'row', gap: SPACE.sm },
  verdictTexts: { flex: 1, justifyContent: 'center', gap: SPACE.xs },
  solution: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
  listLine: { fontSize: 14, lineHeight: 19 },
  singleLine: { fontFamily: FONT_FAMILY.proseBold },
});
