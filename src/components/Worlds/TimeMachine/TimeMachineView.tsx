import type { TimeEvent, TimeScenery } from '@tawny/domain/timeMachine';
import type { ReactNode } from 'react';

import { TimeControls } from './TimeControls';
import { TimeScrubber } from './TimeScrubber';
import { useTimeTravel } from './useTimeTravel';
import { SceneLayout } from '../SceneLayout';

interface TimeMachineViewProps {
  scenery: TimeScenery;
  events: TimeEvent[];
}

export function TimeMachineView({ scenery, events }: TimeMachineViewProps): ReactNode {
  const travel = useTimeTravel(scenery.eras);
  return (
    <SceneLayout
      hasTextInput
      renderStage={(stage) => (
        <TimeScrubber scenery={scenery} events={events} travel={travel} stage={stage} />
      )}
      controls={<TimeControls events={events} travel={travel} />}
    />
  );
}
