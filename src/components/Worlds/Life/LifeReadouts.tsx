import { countLiveCells } from '@tawny/domain/patterns';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import type { LifeState } from '../../../utils/life/lifeState';
import { describeReadouts } from '../../../utils/worlds/describeReadouts';
import { Readouts } from '../Readouts';

interface LifeReadoutsProps {
  store: StoreApi<LifeState>;
  isPlaying: boolean;
}

export function LifeReadouts({ store, isPlaying }: LifeReadoutsProps): ReactNode {
  const { grid, generation } = useSampledValue(store.getState);
  const readouts = { Generation: String(generation), Alive: String(countLiveCells(grid)) };
  useChangeAnnouncement(isPlaying ? undefined : describeReadouts(readouts));
  return <Readouts values={readouts} />;
}
