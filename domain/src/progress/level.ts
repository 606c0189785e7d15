const LEVEL_XP_FACTOR = 50;

export const GROWTH_STAGES = ['chick', 'young', 'adult', 'wise'] as const;

export type GrowthStage = (typeof GROWTH_STAGES)[number];

const FIRST_LEVEL_BY_GROWTH_STAGE: Record<GrowthStage, number> = {
  chick: 1,
  young: 5,
  adult: 10,
  wise: 20,
};

interface LevelProgress {
  level: number;
  xpIntoLevel: number;
  xpToNextLevel: number;
  /** The completed part of the level: at least 0 and less than 1. */
  fraction: number;
}

export function getLevel(xp: number): number {
  return Math.floor(Math.sqrt(xp / LEVEL_XP_FACTOR)) + 1;
}

function getMinimumXp(level: number): number {
  return LEVEL_XP_FACTOR * (level - 1) ** 2;
}

export function getLevelProgress(xp: number): LevelProgress {
  const level = getLevel(xp);
  const xpIntoLevel = xp - getMinimumXp(level);
  const xpToNextLevel = getMinimumXp(level + 1) - xp;
  return {
    level,
    xpIntoLevel,
    xpToNextLevel,
    fraction: xpIntoLevel / (xpIntoLevel + xpToNextLevel),
  };
}

export function getGrowthStage(level: number): GrowthStage {
  return GROWTH_STAGES.findLast((stage) => level >= FIRST_LEVEL_BY_GROWTH_STAGE[stage]) ?? 'chick';
}
