import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { World } from './worldPacks';
import { createRandom, shuffleItems } from '../random';

const ROTATION_SEED = 24;

/** Cycles through `worlds` by local date, shuffled so that similar worlds are rarely consecutive. */
export function getWorldOfTheDay(worlds: readonly World[], now: Date): World | undefined {
  const dayIndex = differenceInCalendarDays(now, new Date(1970, 0, 1));
  return shuffleItems(worlds, createRandom(ROTATION_SEED)).at(dayIndex % worlds.length);
}
