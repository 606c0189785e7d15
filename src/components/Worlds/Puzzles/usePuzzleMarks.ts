import { isPuzzleSolved } from '@tawny/domain/puzzles';
import type { Puzzle } from '@tawny/domain/puzzles';
import { useStore } from 'zustand';

import { useStores } from '../../../context/StoresContext';
import { listSelectedIndices } from '../../../utils/puzzles/cellMarks';
import type { CellMark } from '../../../utils/puzzles/cellMarks';

interface PuzzleMarks {
  marks: CellMark[];
  isSolved: boolean;
  /** Has no effect on a solved board. */
  updateMarks: (update: (marks: CellMark[]) => CellMark[]) => void;
  resetMarks: () => void;
}

/** Returns one mark for each cell, also if a content update has resized `puzzle`. */
function fitMarks(puzzle: Puzzle, storedMarks: CellMark[] = []): CellMark[] {
  return puzzle.cells.map((_, index) => storedMarks[index] ?? 'empty');
}

/** Stores each puzzle's marks. One drag can update them several times a render. */
export function usePuzzleMarks(puzzle: Puzzle, onSolved: (puzzleId: string) => void): PuzzleMarks {
  const { challengeDrafts } = useStores();
  const marks = fitMarks(
    puzzle,
    useStore(challengeDrafts, ({ marksByPuzzleId }) => marksByPuzzleId[puzzle.id]),
  );
  const isSolution = (candidate: CellMark[]): boolean =>
    isPuzzleSolved(puzzle.kind, puzzle, listSelectedIndices(candidate));

  function saveMarks(nextMarks: CellMark[]): void {
    challengeDrafts.updateState((state) => ({
      ...state,
      marksByPuzzleId: { ...state.marksByPuzzleId, [puzzle.id]: nextMarks },
    }));
  }

  function updateMarks(update: (marks: CellMark[]) => CellMark[]): void {
    const currentMarks = fitMarks(puzzle, challengeDrafts.getState().marksByPuzzleId[puzzle.id]);
    if (isSolution(currentMarks)) {
      return;
    }
    const nextMarks = update(currentMarks);
    saveMarks(nextMarks);
    if (isSolution(nextMarks)) {
      onSolved(puzzle.id);
    }
  }

  return {
    marks,
    isSolved: isSolution(marks),
    updateMarks,
    resetMarks: () => saveMarks([]),
  };
}
