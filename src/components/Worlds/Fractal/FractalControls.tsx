import type { FractalLandmark } from '@tawny/domain/worlds';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { useChangeAnnouncement } from '../../../hooks/worlds/useChangeAnnouncement';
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
  store: StoreApi<FractalView>;
  landmarks: FractalLandmark[];
}

function getSetName({ juliaConstant }: FractalView): string {
  return juliaConstant ? 'Julia' : 'Mandelbrot';
}

export function FractalControls({ store, landmarks }: FractalControlsProps): ReactNode {
  const view = useSampledValue(store.getState);
  const readouts = {
    [view.juliaConstant ? 'Constant' : 'Centre']: formatComplex(view.juliaConstant ?? view.center),
    Zoom: `${formatRounded(view.magnification)}×`,
  };
  useChangeAnnouncement(describeReadouts(readouts));

  function selectSet(name: string): void {
    store.setState(
      (current) => (name === getSetName(current) ? current : toggleJuliaSet(current)),
      true,
    );
  }

  function selectLandmark(name: string): void {
    store.setState(
      (current) => landmarks.find((landmark) => landmark.name === name) ?? current,
      true,
    );
  }

  return (
    <>
      <Readouts values={readouts} />
      <ControlRow
        buttons={
          <ZoomButtons
            factor={2}
            onZoom={(factor) => store.setState((current) => zoomView(current, factor))}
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
        selectedOption={landmarks.find(({ center }) => center === view.center)?.name}
        onSelect={selectLandmark}
      />
    </>
  );
}
