import { getUnlockedItems } from '@tawny/domain/companion';
import type { OwlItem } from '@tawny/domain/companion';
import { useMemo } from 'react';

import { useIsSupporter } from '../account/useIsSupporter';
import { useLevel } from '../progress/useLevel';

export function useOwnedItems(): OwlItem[] {
  const level = useLevel();
  const isSupporter = useIsSupporter();
  return useMemo(() => getUnlockedItems(level, { isSupporter }), [level, isSupporter]);
}
