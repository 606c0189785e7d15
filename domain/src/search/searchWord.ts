import type { SearchResult } from 'minisearch';
import { stemmer } from 'stemmer';

import type { LessonIndex } from './lessonIndex';

const MIN_PREFIX_LENGTH = 3;
const MIN_ONE_TYPO_LENGTH = 5;
const MIN_TWO_TYPO_LENGTH = 9;

export const HEADING_FIELDS = ['title', 'keywords'];

/** MiniSearch's edit distance counts two swapped letters as two typos. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Limited to headings with the same first letter: other near matches are mostly unrelated words. */
function searchMisspeltWord(index: LessonIndex, word: string): SearchResult[] {
  if (word.length < MIN_ONE_TYPO_LENGTH) return [];

  const results = index.search(listTranspositions(word).join(' '), { fields: HEADING_FIELDS });
  if (results.length > 0) return results;

  return index.search(word, {
    fields: HEADING_FIELDS,
    fuzzy: word.length >= MIN_TWO_TYPO_LENGTH ? 2 : 1,
    filter: ({ terms }) => terms.some((term) => term[0] === word[0]),
  });
}

interface WordSearch {
  results: SearchResult[];
  isCorrected: boolean;
}

/** Tries `word` as written, then as a prefix if `canBePrefix`, then as a misspelling. */
export function searchWord(index: LessonIndex, word: string, canBePrefix: boolean): WordSearch {
  const exactResults = index.search(stemmer(word));
  if (exactResults.length > 0) return { results: exactResults, isCorrected: false };

  const prefixResults =
    canBePrefix && word.length >= MIN_PREFIX_LENGTH ? index.search(word, { prefix: true }) : [];
  if (prefixResults.length > 0) return { results: prefixResults, isCorrected: false };

  return { results: searchMisspeltWord(index, word), isCorrected: true };
}
