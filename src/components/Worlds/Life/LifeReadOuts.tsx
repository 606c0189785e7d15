import { countLiveCells } from '@tawny/domain/patterns';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import type { LifeState } from '../../../utils/life/lifeState';
import { ReadOuts } from '../ReadOuts';

interface LifeReadOutsProps {
  store: StoreApi<LifeState>;
}

export function LifeReadOuts({ store }: LifeReadOutsProps): ReactNode {
  const { grid, generation } = useSampledValue(store.getState);
  return (
    <ReadOuts values={{ Generation: String(generation), Alive: String(countLiveCells(grid)) }} />
  );
}
