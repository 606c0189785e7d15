import type { Task } from '@tawny/domain/content';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import { FONT_FAMILY, SPACE } from '../../theme';
import type { CheckedAnswer } from '../../utils/lesson/lessonSession';
import { createFeedback } from '../../utils/task/createFeedback';
import { AppText } from '../AppText';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';
import { RichText } from '../RichText';

const MAX_WINDOW_HEIGHT_FRACTION = 0.36;

interface TaskFeedbackProps {
  task: Task;
  answer: CheckedAnswer;
}

export function TaskFeedback({ task, answer }: TaskFeedbackProps): ReactNode {
  const { locale } = useServices();
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const { headline, misconception, solution } = createFeedback(
    task,
    answer,
    locale.getLanguageTag(),
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(headline);
  }, [headline]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      persistentScrollbar
      onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
      style={{ maxHeight: height * MAX_WINDOW_HEIGHT_FRACTION }}
    >
      <Animated.View entering={FadeInDown} style={styles.row}>
        <AnimatedLearnerOwl
          size={68}
          mood={answer.status === 'correct' ? 'celebrating' : 'encouraging'}
        />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" tone={answer.status}>
            {headline}
          </AppText>
          {misconception !== undefined && <RichText text={misconception} variant="smallProse" />}
          {solution && (
            <View>
              <AppText variant="overline" tone={answer.status}>
                {solution.label}
              </AppText>
              {solution.lines.map((line) => (
                <RichText key={line} text={line} variant="smallProse" style={styles.solution} />
              ))}
            </View>
          )}
          <RichText text={task.explanation} variant="smallProse" />
        </View>
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, paddingTop: SPACE.sm },
  texts: { flex: 1, gap: SPACE.sm },
  solution: { fontFamily: FONT_FAMILY.proseBold },
});
