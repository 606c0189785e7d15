import { countLiveCells, createLifeGrid, stepLifeGrid } from '@tawny/domain/patterns';
import { describe, expect, it } from 'vitest';

import { lifeBuilder } from './lifeBuilder';
import { buildPublishedScene } from '../../testing/runBuilder';

const { packs } = await buildPublishedScene(lifeBuilder);

const getCells = (name) => packs[0].patterns.find((pattern) => pattern.name === name).cells;

function runPattern(name, generationCount) {
  let grid = createLifeGrid(getCells(name));
  for (let generation = 0; generation < generationCount; generation++) {
    grid = stepLifeGrid(grid);
  }
  return grid.map((age) => Number(age > 0));
}

describe('the published Life patterns', () => {
  it.each([
    ['Still lifes', 1, 0, 0],
    ['Pulsar', 3, 0, 0],
    ['Pentadecathlon', 15, 0, 0],
    ['Glider', 4, 1, 1],
    ['Spaceship', 4, -2, 0],
  ])('%s repeats after %d generations, offset by (%d, %d)', (name, period, offsetX, offsetY) => {
    const expectedCells = getCells(name).map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY }));

    expect(runPattern(name, period)).toEqual(createLifeGrid(expectedCells));
  });

  it('the glider gun adds five cells every 30 generations', () => {
    const populations = [0, 30, 60].map((generation) =>
      countLiveCells(runPattern('Glider gun', generation)),
    );

    expect(populations).toEqual([36, 41, 46]);
  });

  it('Diehard vanishes at generation 130', () => {
    const hasLiveCells = [129, 130].map((generation) =>
      runPattern('Diehard', generation).includes(1),
    );

    expect(hasLiveCells).toEqual([true, false]);
  });
});
