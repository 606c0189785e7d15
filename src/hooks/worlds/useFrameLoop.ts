import { useEffect, useEffectEvent } from 'react';

import { useIsActive } from '../useIsActive';

/** A stalled frame must not make a simulation jump. */
const MAX_FRAME_SECONDS = 0.1;

/** Calls `onFrame` once a frame while `isRunning` is true and the screen is active. */
export function useFrameLoop(onFrame: (elapsedSeconds: number) => void, isRunning = true): void {
  const handleFrame = useEffectEvent(onFrame);
  const isEnabled = useIsActive() && isRunning;
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let previousTimeMs: number | undefined;
    let requestId = requestAnimationFrame(function runFrame(timeMs) {
      requestId = requestAnimationFrame(runFrame);
      handleFrame(Math.min((timeMs - (previousTimeMs ?? timeMs)) / 1000, MAX_FRAME_SECONDS));
      previousTimeMs = timeMs;
    });
    return () => cancelAnimationFrame(requestId);
  }, [isEnabled]);
}
