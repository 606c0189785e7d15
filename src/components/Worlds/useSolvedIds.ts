import { putRecord } from '@tawny/domain/records';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useSuccessHaptics } from '../../hooks/useSuccessHaptics';
import type { Challenges } from '../../storage/definitions/challengesStore';

export function useSolvedIds(
  recordType: keyof Challenges,
): [solvedIds: string[], markSolved: (id: string) => void] {
  const { challenges } = useStores();
  const { clock } = useServices();
  const notifySuccess = useSuccessHaptics();
  const table = useStore(challenges, (state) => state[recordType]);

  function markSolved(id: string): void {
    notifySuccess();
    challenges.updateState((state) => ({
      ...state,
      [recordType]: putRecord(state[recordType], id, {}, clock.getNow()),
    }));
  }

  return [Object.keys(table), markSolved];
}
