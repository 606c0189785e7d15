import { GLView } from 'expo-gl';
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import type { StoreApi } from 'zustand';

import { useIsActive } from '../../hooks/useIsActive';
import type { Gl } from '../../utils/gl/program';
import { createUpscaler } from '../../utils/gl/upscaler';
import type { Stage } from '../../utils/worlds/stage';

const REFINEMENT_DELAY_MS = 200;

export type DrawFrame<State> = (state: State) => void;

export interface GlSurfaceProps<State> {
  stage: Stage;
  /** Each change of its state requests one frame, without a React render. */
  store: StoreApi<State>;
  /** Called for each new context: after a resize, and on Android when the view is attached again. */
  createRenderer: (gl: Gl, stage: Stage) => DrawFrame<State> | Promise<DrawFrame<State>>;
  /** For a heavy shader: the most pixels to draw while the state is changing, and once it is idle. */
  pixelLimits?: { changing: number; idle: number };
}

export function GlSurface<State>({
  stage,
  store,
  createRenderer,
  pixelLimits,
}: GlSurfaceProps<State>): ReactNode {
  const isActive = useIsActive();
  const { showBoundary } = useErrorBoundary();
  const [presentFrame, setPresentFrame] = useState<(maxPixelCount: number) => void>();
  const { changing = Infinity, idle = Infinity } = pixelLimits ?? {};

  async function initializeContext(gl: ExpoWebGLRenderingContext): Promise<void> {
    setPresentFrame(undefined);
    const drawUpscaled = createUpscaler(gl);
    const drawFrame = await createRenderer(gl, stage);
    setPresentFrame(() => (maxPixelCount: number) => {
      // This call waits for the GL thread, so frames cannot queue up behind a slow GPU.
      gl.getError();
      drawUpscaled(maxPixelCount, () => drawFrame(store.getState()));
      gl.endFrameEXP();
    });
  }

  useEffect(() => {
    if (!isActive || !presentFrame) {
      return undefined;
    }
    let requestId = 0;
    let refinementTimer: ReturnType<typeof setTimeout> | undefined;
    const requestFrame = (): void => {
      clearTimeout(refinementTimer);
      requestId ||= requestAnimationFrame(() => {
        requestId = 0;
        presentFrame(changing);
        if (idle > changing) {
          refinementTimer = setTimeout(() => presentFrame(idle), REFINEMENT_DELAY_MS);
        }
      });
    };
    requestFrame();
    const unsubscribe = store.subscribe(requestFrame);
    return () => {
      unsubscribe();
      cancelAnimationFrame(requestId);
      clearTimeout(refinementTimer);
    };
  }, [isActive, presentFrame, store, changing, idle]);

  return (
    <GLView
      msaaSamples={0}
      onContextCreate={(gl) => void initializeContext(gl).catch(showBoundary)}
      style={StyleSheet.absoluteFill}
    />
  );
}
