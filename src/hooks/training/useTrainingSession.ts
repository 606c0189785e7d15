import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { recordActivity } from '@tawny/domain/progress';
import { createSeed } from '@tawny/domain/random';
import { recordTaskAnswer } from '@tawny/domain/review';
import { createTrainingSession, isSetComplete, recordTrainingAnswer } from '@tawny/domain/training';
import type { TrainingItem, TrainingMode, TrainingSession } from '@tawny/domain/training';
import { useId, useState } from 'react';

import { useTrainingTaskLoader } from './useTrainingTaskLoader';
import type { LoadedTask } from './useTrainingTaskLoader';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';

interface TrainingController {
  session: TrainingSession;
  taskQuery: UseQueryResult<LoadedTask | null>;
  isSummaryVisible: boolean;
  saveAnswer: (item: TrainingItem, isCorrect: boolean) => void;
  showNextTask: () => void;
  startNextSet: () => void;
}

/** Every answer is stored when it is checked, so the learner can stop at any time. */
export function useTrainingSession(
  mode: TrainingMode,
  subjectIds: readonly string[],
): TrainingController {
  const { clock } = useServices();
  const { progress, reviews } = useStores();
  const loadTask = useTrainingTaskLoader(subjectIds);
  const sessionId = useId();
  const [session, setSession] = useState(() =>
    createTrainingSession(mode, createSeed(clock.getNow())),
  );
  const [taskIndex, setTaskIndex] = useState(0);
  const [isSummaryVisible, setIsSummaryVisible] = useState(false);
  const taskQuery = useQuery({
    queryKey: ['trainingTask', sessionId, taskIndex],
    queryFn: () => loadTask(session),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function saveAnswer(item: TrainingItem, isCorrect: boolean): void {
    const now = clock.getNow();
    const nextSession = recordTrainingAnswer(session, item, isCorrect);
    setSession(nextSession);
    if (item.source === 'lesson') {
      const answer = { lesson: item.lesson, stepId: item.step.id, isCorrect, now };
      reviews.updateState((state) => recordTaskAnswer(state, answer));
    }
    if (isSetComplete(nextSession)) {
      progress.updateState((state) => recordActivity(state, now));
    }
  }

  return {
    session,
    taskQuery,
    isSummaryVisible,
    saveAnswer,
    showNextTask: () => {
      setIsSummaryVisible(isSetComplete(session));
      setTaskIndex(session.answerCount);
    },
    startNextSet: () => setIsSummaryVisible(false),
  };
}
