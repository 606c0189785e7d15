import type { Puzzle } from '@tawny/domain/puzzles';

/** A cross is the learner's note that a cell stays empty. */
export const CELL_MARKS = ['empty', 'selected', 'crossed'] as const;

export type CellMark = (typeof CELL_MARKS)[number];

export function listSelectedIndices(marks: CellMark[]): number[] {
  return marks.flatMap((mark, index) => (mark === 'selected' ? [index] : []));
}

export function describeCellPosition(index: number, size: number): string {
  return `Row ${Math.floor(index / size) + 1}, column ${(index % size) + 1}`;
}

export function setMarks(marks: CellMark[], indices: number[], mark: CellMark): CellMark[] {
  return marks.map((previous, index) => (indices.includes(index) ? mark : previous));
}

export function cycleMark({ kind }: Puzzle, marks: CellMark[], index: number): CellMark[] {
  const nextMarks = {
    empty: 'selected',
    selected: kind === 'lights' ? 'empty' : 'crossed',
    crossed: 'empty',
  } as const;
  return setMarks(marks, [index], nextMarks[marks[index] ?? 'empty']);
}

/** Takes back one selection that the solution lacks or, if there is none, adds one that it has. */
export function applyHint({ solution }: Puzzle, marks: CellMark[]): CellMark[] {
  const wrongIndices = listSelectedIndices(marks).filter((index) => !solution.includes(index));
  const missingIndices = solution.filter((index) => marks[index] !== 'selected');
  return wrongIndices.length > 0
    ? setMarks(marks, wrongIndices.slice(0, 1), 'empty')
    : setMarks(marks, missingIndices.slice(0, 1), 'selected');
}
