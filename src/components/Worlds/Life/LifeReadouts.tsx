import { countLiveCells } from '@tawny/domain/patterns';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import type { LifeState } from '../../../utils/life/lifeState';
import { Readouts } from '../Readouts';

interface LifeReadoutsProps {
  store: StoreApi<LifeState>;
}

export function LifeReadouts({ store }: LifeReadoutsProps): ReactNode {
  const { grid, generation } = useSampledValue(store.getState);
  return (
    <Readouts values={{ Generation: String(generation), Alive: String(countLiveCells(grid)) }} />
  );
}
