import type { Point } from '@tawny/domain/figures';
import { LIFE_GRID_SIZE, type LifeGrid } from '@tawny/domain/patterns';
import { createRandom } from '@tawny/domain/random';

import type { Stage, StagePoint } from '../worlds/stage';

const RANDOM_CELL_COUNT = 3000;

export interface LifeState {
  grid: LifeGrid;
  generation: number;
  /** At 1 the grid spans the stage's longer side. */
  zoom: number;
}

/** In points. */
export function getCellSize({ width, height }: Stage, zoom: number): number {
  return (Math.max(width, height) * zoom) / LIFE_GRID_SIZE;
}

/** Returns the cells under a stroke that moved by `change` to `end`, with no gaps between them. */
export function listStrokeCells(
  stage: Stage,
  zoom: number,
  change: StagePoint,
  end: StagePoint,
): Point[] {
  const cellSize = getCellSize(stage, zoom);
  const stepCount = Math.max(Math.ceil(Math.hypot(change.x, change.y) / cellSize), 1);
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: Math.floor((end.x - (change.x * index) / stepCount - stage.width / 2) / cellSize),
    y: Math.floor((end.y - (change.y * index) / stepCount - stage.height / 2) / cellSize),
  }));
}

export function listRandomCells(seed: number): Point[] {
  const random = createRandom(seed);
  const drawCoordinate = (): number => random.drawInteger(1, LIFE_GRID_SIZE);
  return Array.from({ length: RANDOM_CELL_COUNT }, () => ({
    x: drawCoordinate(),
    y: drawCoordinate(),
  }));
}
