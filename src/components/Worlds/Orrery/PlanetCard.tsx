import type { Planet } from '@tawny/domain/space';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { describePlanet } from '../../../utils/orrery/describePlanet';
import type { OrreryState } from '../../../utils/orrery/orreryModel';
import { DetailCard } from '../DetailCard';
import { Readouts } from '../Readouts';

interface PlanetCardProps {
  planet: Planet;
  store: StoreApi<OrreryState>;
  onClose: () => void;
}

export function PlanetCard({ planet, store, onClose }: PlanetCardProps): ReactNode {
  const timeMs = useSampledValue(() => store.getState().timeMs);
  const { period, distances } = describePlanet(planet.name, new Date(timeMs));
  return (
    <DetailCard
      title={planet.name}
      subtitle={`One orbit takes ${period}`}
      body={planet.fact}
      lessonId={planet.lessonId}
      onClose={onClose}
    >
      <Readouts values={distances} />
    </DetailCard>
  );
}
