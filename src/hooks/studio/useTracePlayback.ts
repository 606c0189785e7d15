import { clampValue } from '@tawny/domain/math';
import type { Trace, TraceStep } from '@tawny/domain/studio';
import { useEffect, useEffectEvent, useState } from 'react';

/** A long trace plays faster, so that it takes about this long. */
const TARGET_DURATION_MS = 12_000;
const MAX_STEP_DURATION_MS = 420;
const MIN_STEP_DURATION_MS = 50;
/** Enough of an endless loop to show its pattern. */
const ENDLESS_TRACE_STEP_COUNT = 60;

interface TracePlayback {
  playedSteps: TraceStep[];
  isPlaying: boolean;
  stepDurationMs: number;
  skipToEnd: () => void;
}

/** Reveals the steps of `trace` one by one, and calls `onEnd` after the last. */
export function useTracePlayback(trace: Trace | undefined, onEnd: () => void): TracePlayback {
  const [position, setPosition] = useState({ trace, stepIndex: 0 });
  const stepIndex = position.trace === trace ? position.stepIndex : 0;
  const maxStepCount = trace?.ending === 'stepLimit' ? ENDLESS_TRACE_STEP_COUNT : undefined;
  const steps = trace?.steps.slice(0, maxStepCount) ?? [];
  const isPlaying = stepIndex < steps.length;
  const stepDurationMs = clampValue(
    TARGET_DURATION_MS / steps.length,
    MIN_STEP_DURATION_MS,
    MAX_STEP_DURATION_MS,
  );

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setTimeout(
      () => setPosition({ trace, stepIndex: stepIndex + 1 }),
      stepDurationMs,
    );
    return () => clearTimeout(timer);
  }, [trace, isPlaying, stepIndex, stepDurationMs]);

  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (trace && !isPlaying) handleEnd();
  }, [trace, isPlaying]);

  return {
    playedSteps: steps.slice(0, stepIndex + 1),
    isPlaying,
    stepDurationMs,
    skipToEnd: () => setPosition({ trace, stepIndex: steps.length }),
  };
}
