import { useDeferredValue } from 'react';

/** Returns the first `initialCount` items for the first frame, and all of `items` after it. */
export function useDeferredItems<Item>(items: Item[], initialCount: number): Item[] {
  // Any initial value causes a second render, which a short list does not need.
  const itemCount = useDeferredValue(
    Infinity,
    items.length > initialCount ? initialCount : undefined,
  );
  return items.slice(0, itemCount);
}
