import type { Question, QuestionOption } from '@tawny/domain/puzzles';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSuccessHaptics } from '../../hooks/useSuccessHaptics';
import { WORLD_COLORS } from '../../theme';
import { PUZZLE_COLORS } from '../../theme/labColors';
import { AppText } from '../AppText';
import { OptionCard } from '../Task/OptionCard';

const OPTION_COLORS = {
  backgroundColor: WORLD_COLORS.detailCard,
  borderColor: PUZZLE_COLORS.cell,
  color: WORLD_COLORS.onCover,
};

interface QuestionViewProps {
  question: Question;
  /** A graded question shows a wrong option's feedback and waits for the answer. */
  isGraded?: boolean;
  onAnswer: (option: QuestionOption) => void;
}

export function QuestionView({
  question,
  isGraded = true,
  onAnswer,
}: QuestionViewProps): ReactNode {
  const notifySuccess = useSuccessHaptics();
  const [rejectedOption, setRejectedOption] = useState<QuestionOption>();

  function selectOption(option: QuestionOption): void {
    if (isGraded && option.feedback !== undefined) {
      setRejectedOption(option);
      AccessibilityInfo.announceForAccessibility(option.feedback);
      return;
    }
    if (isGraded) {
      notifySuccess();
    }
    onAnswer(option);
  }

  return (
    <>
      <AppText variant="smallProse">{question.prompt}</AppText>
      {question.options.map((option) => (
        <OptionCard
          key={option.text}
          text={option.text}
          detail={option === rejectedOption ? option.feedback : undefined}
          status={option === rejectedOption ? 'incorrect' : undefined}
          isSelected={false}
          customColors={option === rejectedOption ? undefined : OPTION_COLORS}
          onPress={() => selectOption(option)}
        />
      ))}
    </>
  );
}
