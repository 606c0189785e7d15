import { useNavigation } from '@react-navigation/native';
import type { CoursePack } from '@tawny/domain/content';
import {
  createPlacementTest,
  estimateCompletion,
  findCurrentQuestion,
  recordPlacementAnswer,
} from '@tawny/domain/placement';
import type { PlacementTest } from '@tawny/domain/placement';
import { createSeed } from '@tawny/domain/random';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { LeaveTestSheet } from './LeaveTestSheet';
import { PlacementOwlButton } from './PlacementOwlButton';
import { PlacementQuestion } from './PlacementQuestion';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { StepHeader } from '../Lesson/StepHeader';
import { MissingContent } from '../MissingContent';

interface PlacementQuestionsProps {
  pack: CoursePack;
  onFinish: (test: PlacementTest) => void;
}

export function PlacementQuestions({ pack, onFinish }: PlacementQuestionsProps): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const [seed] = useState(() => createSeed(clock.getNow()));
  const [test, setTest] = useState(() => createPlacementTest(pack.lessons, seed));
  const [completion, setCompletion] = useState(0);
  const [isSkipped, setIsSkipped] = useState(false);
  const step = findCurrentQuestion(test);
  const progressLabel = `Question ${test.answerCount + 1}`;

  useAnnouncement(progressLabel);

  function saveAnswer(isCorrect: boolean): void {
    const nextTest = recordPlacementAnswer(test, isCorrect);
    if (findCurrentQuestion(nextTest)) {
      setTest(nextTest);
      setIsSkipped(false);
      // A bar that moved back would reveal an incorrect answer.
      setCompletion(Math.max(completion, estimateCompletion(nextTest)));
    } else {
      onFinish(nextTest);
    }
  }

  if (!step) {
    return <MissingContent />;
  }
  return (
    <>
      <StepHeader
        closeLabel="Leave the test"
        onClose={() => navigation.goBack()}
        fraction={completion}
        progressLabel={progressLabel}
        isLabelVisible
        action={<PlacementOwlButton isSkipped={isSkipped} onSkip={() => setIsSkipped(true)} />}
      />
      <PlacementQuestion
        key={test.answerCount}
        step={step}
        pack={pack}
        seed={seed + test.answerCount}
        isSkipped={isSkipped}
        onAnswer={saveAnswer}
      />
      <LeaveTestSheet hasAnswers={test.answerCount > 0} />
    </>
  );
}
