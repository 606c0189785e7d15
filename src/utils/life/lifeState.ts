import type { Point } from '@tawny/domain/figures';
import { clampValue } from '@tawny/domain/math';
import { LIFE_GRID_SIZE, type LifeGrid } from '@tawny/domain/patterns';
import { createRandom } from '@tawny/domain/random';

import type { Stage, StagePoint } from '../worlds/stage';

const RANDOM_CELL_COUNT = 3000;
const MAX_ZOOM = 8;

interface LifeCamera {
  /** At 1 the grid spans the stage's longer side. */
  zoom: number;
  /** The position at the stage's centre, in cells from the grid's centre. */
  center: Point;
}

export interface LifeState extends LifeCamera {
  grid: LifeGrid;
  generation: number;
}

/** In points. */
export function getCellSize({ width, height }: Stage, zoom: number): number {
  return (Math.max(width, height) * zoom) / LIFE_GRID_SIZE;
}

function wrapOffset(offset: number): number {
  return offset - LIFE_GRID_SIZE * Math.round(offset / LIFE_GRID_SIZE);
}

export function panCamera(
  stage: Stage,
  { zoom, center }: LifeCamera,
  change: StagePoint,
): LifeCamera {
  const cellSize = getCellSize(stage, zoom);
  return {
    zoom,
    center: {
      x: wrapOffset(center.x - change.x / cellSize),
      y: wrapOffset(center.y - change.y / cellSize),
    },
  };
}

export function zoomCamera({ zoom, center }: LifeCamera, factor: number): LifeCamera {
  return { zoom: clampValue(zoom * factor, 1, MAX_ZOOM), center };
}

/** Zooms so that the cell at `focus` stays there. */
export function pinchCamera(
  stage: Stage,
  camera: LifeCamera,
  factor: number,
  focus: StagePoint,
): LifeCamera {
  const x = focus.x - stage.width / 2;
  const y = focus.y - stage.height / 2;
  const centeredCamera = panCamera(stage, camera, { x: -x, y: -y });
  return panCamera(stage, zoomCamera(centeredCamera, factor), { x, y });
}

/** Returns the cells under a stroke that moved by `change` to `end`, with no gaps between them. */
export function listStrokeCells(
  stage: Stage,
  { zoom, center }: LifeCamera,
  change: StagePoint,
  end: StagePoint,
): Point[] {
  const cellSize = getCellSize(stage, zoom);
  const stepCount = Math.max(Math.ceil(Math.hypot(change.x, change.y) / cellSize), 1);
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: Math.floor(center.x + (end.x - (change.x * index) / stepCount - stage.width / 2) / cellSize),
    y: Math.floor(
      center.y + (end.y - (change.y * index) / stepCount - stage.height / 2) / cellSize,
    ),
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
