import type { Clue, DetectiveCase } from '@tawny/domain/puzzles';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../../context/StoresContext';
import type { CaseDraft } from '../../../storage/definitions/challengeDraftsStore';
import { useSolvedIds } from '../useSolvedIds';

const EMPTY_DRAFT: CaseDraft = { step: 'Examine', clueNames: [] };

interface CaseProgress {
  step: CaseDraft['step'] | 'Solved';
  foundClues: Clue[];
  addClue: (clue: Clue) => void;
  setStep: (step: CaseDraft['step']) => void;
  /** Also discards the draft, so that the case can be played again. */
  solveCase: () => void;
}

export function useCaseProgress({ id, clues }: DetectiveCase): CaseProgress {
  const { challengeDrafts } = useStores();
  const [, markSolved] = useSolvedIds('solvedCase');
  const [solvedDraft, setSolvedDraft] = useState<CaseDraft>();
  const storedDraft = useStore(challengeDrafts, ({ draftByCaseId }) => draftByCaseId[id]);
  const draft = solvedDraft ?? storedDraft ?? EMPTY_DRAFT;

  function updateDraft(update: (current: CaseDraft) => CaseDraft | undefined): void {
    challengeDrafts.updateState(({ draftByCaseId, ...state }) => ({
      ...state,
      draftByCaseId: { ...draftByCaseId, [id]: update(draftByCaseId[id] ?? EMPTY_DRAFT) },
    }));
  }

  function addClue({ name }: Clue): void {
    updateDraft(({ step, clueNames }) => ({
      step,
      clueNames: clueNames.includes(name) ? clueNames : [name, ...clueNames],
    }));
  }

  function solveCase(): void {
    markSolved(id);
    setSolvedDraft(draft);
    updateDraft(() => undefined);
  }

  return {
    step: solvedDraft ? 'Solved' : draft.step,
    foundClues: draft.clueNames.flatMap((name) => clues.filter((clue) => clue.name === name)),
    addClue,
    setStep: (step) => updateDraft((current) => ({ ...current, step })),
    solveCase,
  };
}
