/** Joins formatted values and their labels into one phrase for a screen reader. */
export function describeReadouts(values: Record<string, string>): string {
  return Object.entries(values)
    .map(([label, value]) => `${label} ${value}`)
    .join(', ');
}
