import { getOwlAppearance } from '@tawny/domain/companion';
import type { OwlAppearance } from '@tawny/domain/companion';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useOwnedItems } from './useOwnedItems';
import { useStores } from '../../context/StoresContext';
import { useLevel } from '../progress/useLevel';

export function useOwlAppearance(): OwlAppearance {
  const profile = useStore(useStores().owlProfile);
  const level = useLevel();
  const ownedItems = useOwnedItems();
  return useMemo(() => getOwlAppearance(profile, level, ownedItems), [profile, level, ownedItems]);
}
