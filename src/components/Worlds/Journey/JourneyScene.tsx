import { JOURNEY_PACK } from '@tawny/domain/space';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { BlackHoleView } from './BlackHoleView';
import { JourneyZoom } from './JourneyZoom';
import { ChoiceChips } from '../ChoiceChips';
import { SceneBoundary } from '../SceneBoundary';

const VIEWS = ['Zoom', 'Black hole'] as const;
/** Frames Earth. */
const INITIAL_EXPONENT = 7.41;

export function JourneyScene(): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]>('Zoom');
  const exponent = useSharedValue(INITIAL_EXPONENT);
  const viewChips = (
    <ChoiceChips label="View" options={VIEWS} selectedOption={view} onSelect={setView} />
  );
  if (view === 'Black hole') {
    return <BlackHoleView viewChips={viewChips} />;
  }
  return (
    <SceneBoundary descriptor={JOURNEY_PACK}>
      {(pack) => <JourneyZoom pack={pack} exponent={exponent} viewChips={viewChips} />}
    </SceneBoundary>
  );
}
