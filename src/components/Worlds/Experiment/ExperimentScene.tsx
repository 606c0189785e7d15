import { describeExperimentPack } from '@tawny/domain/experiments';
import type { ReactNode } from 'react';

import { ExperimentView } from './ExperimentView';
import { useWorld } from '../../../context/WorldContext';
import { SceneBoundary } from '../SceneBoundary';

export function ExperimentScene(): ReactNode {
  const world = useWorld();
  return (
    <SceneBoundary descriptor={describeExperimentPack(world.id)}>
      {(experiment) => <ExperimentView experiment={experiment} />}
    </SceneBoundary>
  );
}
