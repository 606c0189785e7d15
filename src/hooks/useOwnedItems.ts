import { getUnlockedItems } from '@tawny/domain/companion';
import type { OwlItem } from '@tawny/domain/companion';
import { useMemo } from 'react';

import { useLevel } from './useLevel';

export function useOwnedItems(): OwlItem[] {
  const level = useLevel();
  return useMemo(() => getUnlockedItems(level), [level]);
}
