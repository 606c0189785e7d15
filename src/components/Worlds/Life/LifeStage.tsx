import { setCells } from '@tawny/domain/patterns';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { createLifeRenderer } from '../../../utils/life/createLifeRenderer';
import { listStrokeCells, panCamera, pinchCamera } from '../../../utils/life/lifeState';
import type { LifeState } from '../../../utils/life/lifeState';
import type { Stage, StagePoint } from '../../../utils/worlds/stage';
import { GestureArea } from '../GestureArea';
import { GlCanvas } from '../GlCanvas';

export const LIFE_TOOLS = ['Draw', 'Erase', 'Move'] as const;

export type LifeTool = (typeof LIFE_TOOLS)[number];

interface LifeStageProps {
  stage: Stage;
  store: StoreApi<LifeState>;
  tool: LifeTool;
}

/** One pointer applies `tool`. Two pointers pan and zoom with any tool. */
export function LifeStage({ stage, store, tool }: LifeStageProps): ReactNode {
  // Stays true until the drag ends, so that the last pointer to lift paints nothing.
  const isMultiTouch = useRef(false);

  function applyTool(change: StagePoint, end: StagePoint): void {
    store.setState((state) =>
      tool === 'Move' || isMultiTouch.current
        ? panCamera(stage, state, change)
        : {
            grid: setCells(state.grid, listStrokeCells(stage, state, change, end), tool === 'Draw'),
          },
    );
  }

  function handleDrag(change: StagePoint, end: StagePoint, pointerCount: number): void {
    if (pointerCount > 1) {
      isMultiTouch.current = true;
    }
    applyTool(change, end);
  }

  function handleDragEnd(): void {
    isMultiTouch.current = false;
  }

  return (
    <>
      <GlCanvas stage={stage} store={store} createRenderer={createLifeRenderer} />
      <GestureArea
        label="The grid of cells. Tap or drag to draw. Move and zoom with two fingers."
        onDrag={handleDrag}
        onDragEnd={handleDragEnd}
        onPinch={(factor, focus) =>
          store.setState((camera) => pinchCamera(stage, camera, factor, focus))
        }
        onTap={(position) => applyTool({ x: 0, y: 0 }, position)}
      />
    </>
  );
}
