import { type BadgeId, listBadges } from './badges';
import { getGrowthStage, getLevel, type GrowthStage } from './level';
import { type Progress, TOTALS_KEY } from './progressSchema';
import { getStreak, type Streak } from './streak';
import { putRecord } from '../records';

interface Reward {
  xp: number;
  feathers: number;
}

interface Stats extends Reward, Streak {
  level: number;
  growthStage: GrowthStage;
  badges: BadgeId[];
}

export function getTotals(progress: Progress): Reward {
  const totals = progress.stats[TOTALS_KEY];
  return { xp: totals?.xp ?? 0, feathers: totals?.feathers ?? 0 };
}

export function addReward(progress: Progress, reward: Reward, now: Date): Progress {
  const { xp, feathers } = getTotals(progress);
  const totals = { xp: xp + reward.xp, feathers: feathers + reward.feathers };
  return { ...progress, stats: putRecord(progress.stats, TOTALS_KEY, totals, now) };
}

export function getStats(progress: Progress, now: Date): Stats {
  const totals = getTotals(progress);
  const level = getLevel(totals.xp);
  return {
    ...totals,
    ...getStreak(progress, now),
    level,
    growthStage: getGrowthStage(level),
    badges: listBadges(progress),
  };
}
