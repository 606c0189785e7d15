const RADIX = 36;

/** Weights below this are for text. A term of the title or the keywords adds this to its weight. */
export const HEADING_WEIGHT = 8;
const WEIGHT_COUNT = 2 * HEADING_WEIGHT;

/** One occurrence of a term in the index. */
export interface Posting {
  lessonIndex: number;
  /** An integer from 1 to 15. */
  weight: number;
}

/** The digit count of the highest posting: 3 up to 2,916 lessons, and 4 up to 104,976. */
export function calculatePostingLength(lessonCount: number): number {
  return (lessonCount * WEIGHT_COUNT - 1).toString(RADIX).length;
}

/** Fixed-width text is smaller than a JSON array, and is decoded only when queried. */
export function encodePosting({ lessonIndex, weight }: Posting, postingLength: number): string {
  return (lessonIndex * WEIGHT_COUNT + weight).toString(RADIX).padStart(postingLength, '0');
}

export function decodePostings(text: string, postingLength: number): Posting[] {
  const postings: Posting[] = [];
  for (let offset = 0; offset < text.length; offset += postingLength) {
    const value = Number.parseInt(text.slice(offset, offset + postingLength), RADIX);
    postings.push({ lessonIndex: Math.floor(value / WEIGHT_COUNT), weight: value % WEIGHT_COUNT });
  }
  return postings;
}
