import { FRACTAL_PACK } from '@tawny/domain/worlds';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { createStore } from 'zustand';

import { FractalControls } from './FractalControls';
import { createFractalRenderer } from '../../../utils/fractal/createFractalRenderer';
import { MANDELBROT_VIEW, panView, zoomViewAt } from '../../../utils/fractal/fractalView';
import type { Stage } from '../../../utils/worlds/stage';
import { GestureArea } from '../GestureArea';
import { GlCanvas } from '../GlCanvas';
import { SceneBoundary } from '../SceneBoundary';
import { SceneLayout } from '../SceneLayout';

const PIXEL_LIMITS = { changing: 200_000, idle: 2_500_000 };
const TAP_ZOOM_FACTOR = 2;

export function FractalScene(): ReactNode {
  const [store] = useState(() => createStore(() => MANDELBROT_VIEW));

  function renderStage(stage: Stage): ReactNode {
    return (
      <>
        <GlCanvas
          stage={stage}
          store={store}
          createRenderer={createFractalRenderer}
          pixelLimits={PIXEL_LIMITS}
        />
        <GestureArea
          label="The fractal. Drag to move, and pinch or tap to zoom."
          onDrag={(change) => store.setState((view) => panView(view, stage, change))}
          onPinch={(factor, focus) =>
            store.setState((view) => zoomViewAt(view, stage, factor, focus))
          }
          onTap={(focus) =>
            store.setState((view) => zoomViewAt(view, stage, TAP_ZOOM_FACTOR, focus))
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
          controls={<FractalControls store={store} landmarks={landmarks} />}
        />
      )}
    </SceneBoundary>
  );
}
