import type { Experiment } from '@tawny/domain/experiments';
import { interpolateText } from '@tawny/domain/expressions';
import { createScope } from '@tawny/domain/figures';
import type { SliderValues } from '@tawny/domain/figures';
import { createSeed } from '@tawny/domain/random';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { useServices } from '../../../context/ServicesContext';
import { useFrameLoop } from '../../../hooks/worlds/useFrameLoop';
import type { ExperimentFrame } from '../../../utils/experiments/simulation';
import { SIMULATIONS } from '../../../utils/experiments/simulations';
import { describeReadouts } from '../../../utils/worlds/describeReadouts';

export interface Measurement {
  trialNumber: number;
  settings: SliderValues;
  /** The formatted values of the experiment's `readouts`, by label. */
  readouts: Record<string, string>;
}

interface Trials {
  store: StoreApi<ExperimentFrame>;
  /** Newest first. */
  measurements: Measurement[];
  isRunning: boolean;
  startTrial: () => void;
}

export function describeMeasurement({ trialNumber, readouts }: Measurement): string {
  return `Run ${trialNumber}: ${describeReadouts(readouts)}`;
}

/** A change of `settings` cancels the trial in progress. */
export function useTrials(experiment: Experiment, settings: SliderValues): Trials {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const [store] = useState(() => createStore<ExperimentFrame>(() => ({ settings, progress: 0 })));
  const [measurements, setMeasurements] = useState<Measurement[]>([]);
  const isRunning = useStore(store, ({ trial, progress }) => trial !== undefined && progress < 1);

  useEffect(() => store.setState({ settings, progress: 0 }, true), [store, settings]);

  useFrameLoop((elapsedSeconds) => {
    const { trial, progress } = store.getState();
    if (!trial || progress === 1) {
      return;
    }
    const nextProgress = isMotionReduced
      ? 1
      : Math.min(progress + elapsedSeconds / trial.durationSeconds, 1);
    store.setState({ progress: nextProgress });
    if (nextProgress === 1) {
      const scope = { ...createScope(experiment, settings), ...trial.results };
      const readouts = Object.fromEntries(
        experiment.readouts.map(({ label, template }) => [label, interpolateText(template, scope)]),
      );
      setMeasurements((previous) => [
        { trialNumber: previous.length + 1, settings, readouts },
        ...previous,
      ]);
    }
  }, isRunning);

  function startTrial(): void {
    const seed = createSeed(clock.getNow());
    store.setState({ trial: SIMULATIONS[experiment.id].runTrial(settings, seed), progress: 0 });
  }

  return { store, measurements, isRunning, startTrial };
}
