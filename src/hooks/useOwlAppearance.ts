import { DEFAULT_OWL_APPEARANCE } from '@tawny/domain/companion';
import type { OwlAppearance } from '@tawny/domain/companion';
import { getGrowthStage, getLevel, getTotals } from '@tawny/domain/progress';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../context/StoresContext';

export function useOwlAppearance(): OwlAppearance {
  const growthStage = useStore(useStores().progress, (progress) =>
    getGrowthStage(getLevel(getTotals(progress).xp)),
  );
  return useMemo(() => ({ ...DEFAULT_OWL_APPEARANCE, growthStage }), [growthStage]);
}
