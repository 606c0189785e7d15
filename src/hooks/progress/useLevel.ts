import { getLevel, getTotals } from '@tawny/domain/progress';
import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';

export function useLevel(): number {
  return useStore(useStores().progress, (progress) => getLevel(getTotals(progress).xp));
}
