import { distance } from 'fastest-levenshtein';

/** Ranks kebab-case `candidates` by the words that they share with `name`, then by edit distance. */
export function findCloseMatches(name: string, candidates: string[], count: number): string[] {
  const words = name.split('-');
  return candidates
    .map((candidate) => ({
      candidate,
      sharedWordCount: words.filter((word) => candidate.split('-').includes(word)).length,
      editDistance: distance(name, candidate),
    }))
    .sort(
      (left, right) =>
        right.sharedWordCount - left.sharedWordCount || left.editDistance - right.editDistance,
    )
    .slice(0, count)
    .map(({ candidate }) => candidate);
}
