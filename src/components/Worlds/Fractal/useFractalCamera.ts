import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { useFrameLoop } from '../../../hooks/worlds/useFrameLoop';
import { listKeyframes, sampleKeyframes } from '../../../utils/fractal/fractalTransition';
import type { Keyframes } from '../../../utils/fractal/fractalTransition';
import { MANDELBROT_VIEW } from '../../../utils/fractal/fractalView';
import type { FractalView } from '../../../utils/fractal/fractalView';

type ViewUpdate = (view: FractalView) => FractalView;

export interface FractalCamera {
  store: StoreApi<FractalView>;
  /** The end of the transition in progress. */
  targetView: FractalView | undefined;
  /** Changes the view at once, and cancels a transition. */
  setView: (update: ViewUpdate) => void;
  /** `update` receives `targetView` during a transition, so that quick presses add up. */
  animateView: (update: ViewUpdate) => void;
}

export function useFractalCamera(): FractalCamera {
  const isMotionReduced = useReducedMotion();
  const [store] = useState(() => createStore(() => MANDELBROT_VIEW));
  const [keyframes, setKeyframes] = useState<Keyframes>();
  const transitionSeconds = useRef(0);
  const targetView = keyframes?.at(-1);

  useFrameLoop((elapsedSeconds) => {
    if (!keyframes) {
      return;
    }
    transitionSeconds.current += elapsedSeconds;
    const view = sampleKeyframes(keyframes, transitionSeconds.current);
    store.setState(view, true);
    if (view === targetView) {
      setKeyframes(undefined);
    }
  }, keyframes !== undefined);

  function setView(update: ViewUpdate): void {
    setKeyframes(undefined);
    store.setState(update, true);
  }

  function animateView(update: ViewUpdate): void {
    transitionSeconds.current = 0;
    setKeyframes(listKeyframes(store.getState(), update(targetView ?? store.getState())));
  }

  return { store, targetView, setView, animateView: isMotionReduced ? setView : animateView };
}
