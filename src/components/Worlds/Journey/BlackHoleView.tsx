import { useState } from 'react';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { BlackHoleControls } from './BlackHoleControls';
import { useFrameLoop } from '../../../hooks/worlds/useFrameLoop';
import { createBlackHoleRenderer } from '../../../utils/journey/createBlackHoleRenderer';
import type { BlackHoleState } from '../../../utils/journey/createBlackHoleRenderer';
import { dragOrbit, zoomOrbit } from '../../../utils/worlds/orbitCamera';
import { ControlRow } from '../ControlRow';
import { GestureArea } from '../GestureArea';
import { GlCanvas } from '../GlCanvas';
import { PlayButton } from '../PlayButton';
import { SceneLayout } from '../SceneLayout';

const PIXEL_LIMITS = { changing: 350_000, idle: 2_000_000 };
const INITIAL_STATE: BlackHoleState = {
  latitude: 9,
  longitude: 0,
  zoom: 1,
  hasDisc: true,
  seconds: 0,
};

interface BlackHoleViewProps {
  viewChips: ReactNode;
}

export function BlackHoleView({ viewChips }: BlackHoleViewProps): ReactNode {
  const [store] = useState(() => createStore(() => INITIAL_STATE));
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  useFrameLoop(
    (elapsedSeconds) => store.setState(({ seconds }) => ({ seconds: seconds + elapsedSeconds })),
    isPlaying,
  );
  return (
    <SceneLayout
      hasAboutCard
      renderStage={(stage) => (
        <>
          <GlCanvas
            stage={stage}
            store={store}
            createRenderer={createBlackHoleRenderer}
            pixelLimits={PIXEL_LIMITS}
          />
          <GestureArea
            label="A black hole that bends the light of its disc and of the stars. Drag to orbit."
            onDrag={(change) => store.setState((state) => dragOrbit(state, change))}
            onPinch={(factor) => store.setState((state) => zoomOrbit(state, factor))}
          />
        </>
      )}
      controls={
        <>
          <BlackHoleControls store={store} />
          <ControlRow buttons={<PlayButton isPlaying={isPlaying} onChange={setIsPlaying} />}>
            {viewChips}
          </ControlRow>
        </>
      }
    />
  );
}
