import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS } from '../testing';
import { getGrowthStage, getLevel, getLevelProgress } from './level';

describe('getLevel', () => {
  it.each([
    [0, 1],
    [49, 1],
    [50, 2],
    [199, 2],
    [200, 3],
    [18050, 20],
  ])('maps %d XP to level %d', (xp, expected) => {
    expect(getLevel(xp)).toBe(expected);
  });
});

describe('getLevelProgress', () => {
  it('measures XP from the start of the level', () => {
    expect(getLevelProgress(80)).toEqual({
      level: 2,
      xpIntoLevel: 30,
      xpToNextLevel: 120,
      fraction: 0.2,
    });
  });

  it('gives the smallest XP gain that reaches the next level', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000), (xp) => {
        const { level, xpToNextLevel } = getLevelProgress(xp);
        const levels = [xp + xpToNextLevel - 1, xp + xpToNextLevel].map(getLevel);
        expect(levels).toEqual([level, level + 1]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getGrowthStage', () => {
  it.each([
    [1, 'chick'],
    [4, 'chick'],
    [5, 'young'],
    [9, 'young'],
    [10, 'adult'],
    [19, 'adult'],
    [20, 'wise'],
  ])('maps level %d to %s', (level, expected) => {
    expect(getGrowthStage(level)).toBe(expected);
  });
});
