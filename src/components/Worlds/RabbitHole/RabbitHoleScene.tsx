import { RABBIT_HOLE_PACK } from '@tawny/domain/rabbitHole';
import type { ReactNode } from 'react';

import { RabbitHoleView } from './RabbitHoleView';
import { SceneBoundary } from '../SceneBoundary';

export function RabbitHoleScene(): ReactNode {
  return (
    <SceneBoundary descriptor={RABBIT_HOLE_PACK}>
      {(pack) => <RabbitHoleView pack={pack} />}
    </SceneBoundary>
  );
}
