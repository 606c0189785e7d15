import { isPuzzleSolved } from '@tawny/domain/puzzles';
import type { Puzzle } from '@tawny/domain/puzzles';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { listSelectedIndices } from '../../../utils/puzzles/cellMarks';
import type { CellMark } from '../../../utils/puzzles/cellMarks';

interface PuzzleMarks {
  marks: CellMark[];
  isSolved: boolean;
  /** Has no effect on a solved board. */
  updateMarks: (update: (marks: CellMark[]) => CellMark[]) => void;
  resetMarks: () => void;
}

/** Keeps each puzzle's marks while the scene is open. One drag can update them several times a render. */
export function usePuzzleMarks(puzzle: Puzzle, onSolved: (puzzleId: string) => void): PuzzleMarks {
  const [store] = useState(() => createStore<Record<string, CellMark[]>>(() => ({})));
  const emptyMarks = puzzle.cells.map((): CellMark => 'empty');
  const marks = useStore(store, (marksById) => marksById[puzzle.id]) ?? emptyMarks;
  const isSolution = (candidate: CellMark[]): boolean =>
    isPuzzleSolved(puzzle.kind, puzzle, listSelectedIndices(candidate));

  function updateMarks(update: (marks: CellMark[]) => CellMark[]): void {
    const currentMarks = store.getState()[puzzle.id] ?? emptyMarks;
    if (isSolution(currentMarks)) {
      return;
    }
    const nextMarks = update(currentMarks);
    store.setState({ [puzzle.id]: nextMarks });
    if (isSolution(nextMarks)) {
      onSolved(puzzle.id);
    }
  }

  return {
    marks,
    isSolved: isSolution(marks),
    updateMarks,
    resetMarks: () => store.setState({ [puzzle.id]: emptyMarks }),
  };
}
