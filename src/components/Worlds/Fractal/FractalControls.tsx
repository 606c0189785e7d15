import type { FractalLandmark } from '@tawny/domain/worlds';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FractalCamera } from './useFractalCamera';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { formatComplex, toggleJuliaSet, zoomView } from '../../../utils/fractal/fractalView';
import type { FractalView } from '../../../utils/fractal/fractalView';
import { describeReadouts } from '../../../utils/worlds/describeReadouts';
import { formatRounded } from '../../../utils/worlds/formatRounded';
import { ChoiceChips } from '../ChoiceChips';
import { ControlRow } from '../ControlRow';
import { Readouts } from '../Readouts';
import { ZoomButtons } from '../ZoomButtons';

interface FractalControlsProps {
  camera: FractalCamera;
  landmarks: FractalLandmark[];
}

function getSetName({ juliaConstant }: FractalView): string {
  return juliaConstant ? 'Julia' : 'Mandelbrot';
}

export function FractalControls({ camera, landmarks }: FractalControlsProps): ReactNode {
  const { store, targetView, setView, animateView } = camera;
  const view = useSampledValue(store.getState);
  // Not from the sampled `view`, which is out of date when a transition ends.
  const selectedLandmark = useStore(store, (current) =>
    landmarks.find(({ center }) => center === (targetView ?? current).center),
  );
  const readouts = {
    [view.juliaConstant ? 'Constant' : 'Centre']: formatComplex(view.juliaConstant ?? view.center),
    Zoom: `${formatRounded(view.magnification)}×`,
  };
  useChangeAnnouncement(describeReadouts(readouts));

  function selectSet(name: string): void {
    setView((current) => (name === getSetName(current) ? current : toggleJuliaSet(current)));
  }

  function selectLandmark(name: string): void {
    animateView((current) => landmarks.find((landmark) => landmark.name === name) ?? current);
  }

  return (
    <>
      <Readouts values={readouts} />
      <ControlRow
        buttons={
          <ZoomButtons
            factor={2}
            onZoom={(factor) => animateView((current) => zoomView(current, factor))}
          />
        }
      >
        <ChoiceChips
          label="Set"
          options={['Mandelbrot', 'Julia']}
          selectedOption={getSetName(view)}
          onSelect={selectSet}
        />
      </ControlRow>
      <ChoiceChips
        label="Places to visit"
        options={landmarks.map(({ name }) => name)}
        selectedOption={selectedLandmark?.name}
        onSelect={selectLandmark}
      />
    </>
  );
}
