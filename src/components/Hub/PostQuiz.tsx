import type { TapTask } from '@tawny/domain/content';
import { shuffleOptions } from '@tawny/domain/grading';
import type { HubPost } from '@tawny/domain/hub';
import { hashText } from '@tawny/domain/random';
import { stripInlineMarkup } from '@tawny/domain/text';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useQuizAnswer } from '../../hooks/hub/useQuizAnswer';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme';
import type { TextVariant } from '../../theme';
import { RichText } from '../RichText';
import { OptionCard } from '../Task/OptionCard';

interface PostQuizProps {
  post: HubPost;
  task: TapTask;
  textVariant: TextVariant;
}

function formatExplanation({ answer, explanation }: TapTask, option: string): string {
  return `**${option === answer ? 'That’s right.' : 'Not quite.'}** ${explanation}`;
}

/** After the answer, the explanation replaces the options that are neither selected nor correct. */
export function PostQuiz({ post, task, textVariant }: PostQuizProps): ReactNode {
  const [selectedOption, submitAnswer] = useQuizAnswer(post);
  const isAnswered = selectedOption !== undefined;
  const options = shuffleOptions(task, hashText(post.id)).filter(
    (option) => !isAnswered || option === selectedOption || option === task.answer,
  );

  function handleAnswer(option: string): void {
    submitAnswer(option);
    AccessibilityInfo.announceForAccessibility(stripInlineMarkup(formatExplanation(task, option)));
  }

  return (
    <>
      <View role="radiogroup" aria-label="Answers" style={styles.options}>
        {options.map((option) => {
          const status = option === task.answer ? 'correct' : 'incorrect';
          return (
            <OptionCard
              key={option}
              role="radio"
              aria-checked={option === selectedOption}
              text={option}
              isSelected={option === selectedOption}
              status={isAnswered ? status : undefined}
              disabled={isAnswered}
              onPress={() => handleAnswer(option)}
              style={styles.option}
            />
          );
        })}
      </View>
      {isAnswered && (
        <RichText text={formatExplanation(task, selectedOption)} variant={textVariant} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: 6, paddingVertical: SPACE.xs },
  option: { minHeight: MIN_TOUCH_SIZE },
});
