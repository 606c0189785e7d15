/** Leaves room to add an index to a seed within 32 bits. */
export const MAX_SEED = 2 ** 30 - 1;

export function createSeed(now: Date): number {
  return now.getTime() % (MAX_SEED + 1);
}
