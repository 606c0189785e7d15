export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** For example "1 day" or "1,140 lessons". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count.toLocaleString('en-GB')} ${pluralize(count, singular, plural)}`;
}
