/** Removes `id` from `ids`, or appends it if it is absent. */
export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((candidate) => candidate !== id) : [...ids, id];
}
