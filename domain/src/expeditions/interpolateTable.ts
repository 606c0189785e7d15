export type TableRow = [input: number, output: number];

/** Interpolates linearly between `rows`, which ascend by input, and clamps outside them. */
export function interpolateTable(rows: readonly TableRow[], input: number): number {
  const lowerRow = rows.findLast(([rowInput]) => rowInput <= input) ?? rows[0];
  const upperRow = rows.find(([rowInput]) => rowInput >= input) ?? rows.at(-1);
  if (!lowerRow || !upperRow) {
    throw new RangeError('expected at least 1 item in rows, received 0');
  }
  const [lowerInput, lowerOutput] = lowerRow;
  const [upperInput, upperOutput] = upperRow;
  const fraction = upperInput === lowerInput ? 0 : (input - lowerInput) / (upperInput - lowerInput);
  return lowerOutput + (upperOutput - lowerOutput) * fraction;
}
