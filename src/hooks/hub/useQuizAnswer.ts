import type { HubPost } from '@tawny/domain/hub';
import { recordActivity } from '@tawny/domain/progress';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useSuccessHaptics } from '../useSuccessHaptics';

/** Returns the selected option, if any, and the function that submits one. */
export function useQuizAnswer({
  id,
  quiz,
}: HubPost): [string | undefined, (option: string) => void] {
  const { feedHistory, progress } = useStores();
  const { clock } = useServices();
  const notifySuccess = useSuccessHaptics();
  const selectedOption = useStore(feedHistory, ({ quizAnswers }) => quizAnswers[id]);

  function submitAnswer(option: string): void {
    feedHistory.updateState((state) => ({
      ...state,
      quizAnswers: { ...state.quizAnswers, [id]: option },
    }));
    progress.updateState((state) => recordActivity(state, clock.getNow()));
    if (option === quiz?.answer) {
      notifySuccess();
    }
  }

  // A content update can reword the options, which makes the quiz unanswered again.
  return [quiz?.options.find((option) => option === selectedOption), submitAnswer];
}
