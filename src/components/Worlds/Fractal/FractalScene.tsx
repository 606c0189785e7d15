import { FRACTAL_PACK } from '@tawny/domain/worlds';
import type { ReactNode } from 'react';

import { FractalControls } from './FractalControls';
import { useFractalCamera } from './useFractalCamera';
import { createFractalRenderer } from '../../../utils/fractal/createFractalRenderer';
import { panView, zoomViewAt } from '../../../utils/fractal/fractalView';
import type { Stage } from '../../../utils/worlds/stage';
import { GestureArea } from '../GestureArea';
import { GlCanvas } from '../GlCanvas';
import { SceneBoundary } from '../SceneBoundary';
import { SceneLayout } from '../SceneLayout';

const PIXEL_LIMITS = { changing: 200_000, idle: 2_500_000 };
const TAP_ZOOM_FACTOR = 2;

export function FractalScene(): ReactNode {
  const camera = useFractalCamera();

  function renderStage(stage: Stage): ReactNode {
    return (
      <>
        <GlCanvas
          stage={stage}
          store={camera.store}
          createRenderer={createFractalRenderer}
          pixelLimits={PIXEL_LIMITS}
        />
        <GestureArea
          label="The fractal. Drag to move, and pinch or tap to zoom."
          onDrag={(change) => camera.setView((view) => panView(view, stage, change))}
          onPinch={(factor, focus) =>
            camera.setView((view) => zoomViewAt(view, stage, factor, focus))
          }
          onTap={(focus) =>
            camera.animateView(() =>
              zoomViewAt(camera.store.getState(), stage, TAP_ZOOM_FACTOR, focus),
            )
          }
        />
      </>
    );
  }

  return (
    <SceneBoundary descriptor={FRACTAL_PACK}>
      {({ landmarks }) => (
        <SceneLayout
          hasAboutCard
          renderStage={renderStage}
          controls={<FractalControls camera={camera} landmarks={landmarks} />}
        />
      )}
    </SceneBoundary>
  );
}
