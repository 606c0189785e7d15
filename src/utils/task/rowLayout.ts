/** Returns `order` with `option` at `targetIndex`. */
export function moveOption(order: string[], option: string, targetIndex: number): string[] {
  const others = order.filter((candidate) => candidate !== option);
  return [...others.slice(0, targetIndex), option, ...others.slice(targetIndex)];
}

/** The top of each row in a column, followed by the top that one more row would have. */
export function listRowTops(rowHeights: number[], rowGap: number): number[] {
  let top = 0;
  return [top, ...rowHeights.map((height) => (top += height + rowGap))];
}

export function findNearestIndex(rowTops: number[], top: number): number {
  'worklet';
  const distances = rowTops.map((rowTop) => Math.abs(rowTop - top));
  return distances.indexOf(Math.min(...distances));
}
