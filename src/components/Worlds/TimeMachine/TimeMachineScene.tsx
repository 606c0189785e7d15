import { TIME_EVENTS_PACK, TIME_SCENERY_PACK } from '@tawny/domain/timeMachine';
import type { ReactNode } from 'react';

import { TimeMachineView } from './TimeMachineView';
import { SceneBoundary } from '../SceneBoundary';

export function TimeMachineScene(): ReactNode {
  return (
    <SceneBoundary descriptor={TIME_SCENERY_PACK}>
      {(scenery) => (
        <SceneBoundary descriptor={TIME_EVENTS_PACK}>
          {({ events }) => <TimeMachineView scenery={scenery} events={events} />}
        </SceneBoundary>
      )}
    </SceneBoundary>
  );
}
