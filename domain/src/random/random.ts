import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number;
}

/** The same 32-bit integer `seed` gives the same sequence on every platform. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, consecutive seeds give consecutive first values.
  generator.jump();
  return { drawInteger: (minimum, maximum) => uniformInt(generator, minimum, maximum) };
}

/** Returns a function that draws uniform values from 0 to 1, both inclusive. */
export function createFractionSource(seed: number): () => number {
  const random = createRandom(seed);
  return () => random.drawInteger(0, 1e6) / 1e6;
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) {
    shuffledItems.splice(random.drawInteger(0, shuffledItems.length), 0, item);
  }
  return shuffledItems;
}

export function pickItem<Item>(items: readonly Item[], random: Random): Item {
  const item = items[random.drawInteger(0, Math.max(0, items.length - 1))];
  if (item === undefined) {
    throw new RangeError(`items has length ${items.length}; expected at least one defined item`);
  }
  return item;
}
