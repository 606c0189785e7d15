const RADIX = 36;
const POSTING_LENGTH = 3;

/** Weights below this are for text. A term of the title or the keywords adds this to its weight. */
export const HEADING_WEIGHT = 8;
const WEIGHT_COUNT = 2 * HEADING_WEIGHT;
const MAX_LESSON_COUNT = RADIX ** POSTING_LENGTH / WEIGHT_COUNT;

/** One occurrence of a term in the index. */
export interface Posting {
  lessonIndex: number;
  /** An integer from 1 to 15. */
  weight: number;
}

/** Fixed-width text keeps a full-text index within one pack, and is decoded only when queried. */
export function encodePosting({ lessonIndex, weight }: Posting): string {
  if (lessonIndex >= MAX_LESSON_COUNT) {
    throw new RangeError(`expected lessonIndex below ${MAX_LESSON_COUNT}, received ${lessonIndex}`);
  }
  return (lessonIndex * WEIGHT_COUNT + weight).toString(RADIX).padStart(POSTING_LENGTH, '0');
}

export function decodePostings(text: string): Posting[] {
  const postings: Posting[] = [];
  for (let offset = 0; offset < text.length; offset += POSTING_LENGTH) {
    const value = Number.parseInt(text.slice(offset, offset + POSTING_LENGTH), RADIX);
    postings.push({ lessonIndex: Math.floor(value / WEIGHT_COUNT), weight: value % WEIGHT_COUNT });
  }
  return postings;
}
