import { clampValue } from '@tawny/domain/math';
import type { Puzzle } from '@tawny/domain/puzzles';

import { MIN_TOUCH_SIZE, SPACE } from '../../theme/spacing';

const MAX_BOARD_WIDTH = 640;
/** A nonogram's clues take this fraction of the board at the default text size. */
const CLUE_FRACTION = 0.15;
const MIN_CLUE_SIZE = 44;
const MIN_CLUE_FONT_SIZE = 12;
/** At this fraction of the clue area's size, three digits fit with space between them. */
const CLUE_FONT_FRACTION = 0.3;

type BoardShape = Pick<Puzzle, 'kind' | 'size'>;

/** Returns the width at which every cell is `MIN_TOUCH_SIZE` wide and the clues are not crowded. */
export function getMinBoardWidth({ kind, size }: BoardShape, labelScale: number): number {
  return size * MIN_TOUCH_SIZE + (kind === 'nonogram' ? MIN_CLUE_SIZE * labelScale : 0);
}

/** Returns the margin around a board, reduced where `minBoardWidth` requires it. */
export function getBoardMargin(minBoardWidth: number, availableWidth: number): number {
  const width = clampValue(availableWidth - 2 * SPACE.md, minBoardWidth, MAX_BOARD_WIDTH);
  return Math.max(availableWidth - width, 0) / 2;
}

/** Returns the size of a nonogram's clue area, scaled while the cells keep `MIN_TOUCH_SIZE`. */
export function getClueSize({ size }: BoardShape, boardWidth: number, labelScale: number): number {
  const maxClueSize = Math.max(boardWidth - size * MIN_TOUCH_SIZE, MIN_CLUE_SIZE);
  return clampValue(CLUE_FRACTION * boardWidth * labelScale, MIN_CLUE_SIZE, maxClueSize);
}

/** The font follows `labelScale` even where `clueSize` cannot, and is then `isCrowded`. */
export function getClueFont(
  clueSize: number,
  labelScale: number,
): { fontSize: number; isCrowded: boolean } {
  const fittedSize = CLUE_FONT_FRACTION * clueSize;
  const minSize = MIN_CLUE_FONT_SIZE * labelScale;
  return { fontSize: Math.max(fittedSize, minSize), isCrowded: minSize > fittedSize };
}
