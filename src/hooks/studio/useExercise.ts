import { completeExercise } from '@tawny/domain/studio';
import type { Exercise, ExerciseResult } from '@tawny/domain/studio';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import type { OwlTarget } from '../../utils/tutor/owlTarget';

interface ExerciseSession {
  source: string;
  saveSource: (source: string) => void;
  /** Present while the current run passes. */
  result: ExerciseResult | undefined;
  recordPass: () => void;
  owlTarget: OwlTarget;
}

/** The draft, hint target and reward of a studio lesson or an adventure level. */
export function useExercise(exercise: Exercise, isPassed: boolean): ExerciseSession {
  const { id, explanation, task, hint, starter, solution } = exercise;
  const { clock } = useServices();
  const { codeDrafts, progress } = useStores();
  const source = useStore(codeDrafts, (drafts) => drafts[id] ?? starter);
  const [lastResult, setLastResult] = useState<ExerciseResult>();

  const owlTarget = useMemo(
    () => ({
      body: `${explanation} ${task}`,
      exercise: { sourceCode: source, hint, solution },
      isChecked: isPassed,
    }),
    [explanation, task, source, hint, solution, isPassed],
  );

  function saveSource(newSource: string): void {
    codeDrafts.updateState((drafts) => ({ ...drafts, [id]: newSource }));
  }

  function recordPass(): void {
    const newResult = completeExercise(progress.getState(), id, clock.getNow());
    progress.updateState(() => newResult.progress);
    setLastResult(newResult);
  }

  return { source, saveSource, result: isPassed ? lastResult : undefined, recordPass, owlTarget };
}
