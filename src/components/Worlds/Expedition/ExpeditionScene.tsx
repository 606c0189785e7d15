import { describeExpeditionPack } from '@tawny/domain/expeditions';
import type { ReactNode } from 'react';

import { ExpeditionView } from './ExpeditionView';
import { useWorld } from '../../../context/WorldContext';
import { SceneBoundary } from '../SceneBoundary';

export function ExpeditionScene(): ReactNode {
  const { id } = useWorld();
  return (
    <SceneBoundary descriptor={describeExpeditionPack(id)}>
      {(expedition) => <ExpeditionView key={id} expedition={expedition} />}
    </SceneBoundary>
  );
}
