import { stemmer } from 'stemmer';

import type { LessonIndex } from './lessonIndex';
import { calculatePostingLength, decodePostings, type Posting } from './postings';

const MIN_PREFIX_LENGTH = 3;
const MIN_ONE_TYPO_LENGTH = 4;
const MIN_TWO_TYPO_LENGTH = 9;

interface WordLookup {
  postings: Posting[];
  isCorrected: boolean;
}

/** An edit inserts, deletes or replaces a letter, or swaps two adjacent ones. */
function isWithinEditDistance(left: string, right: string, maxDistance: number): boolean {
  if (left === right) return true;
  if (maxDistance === 0 || Math.abs(left.length - right.length) > maxDistance) return false;

  let offset = 0;
  while (left[offset] === right[offset]) offset += 1;
  const isRemainderWithinDistance = (leftSkip: number, rightSkip: number): boolean =>
    isWithinEditDistance(
      left.slice(offset + leftSkip),
      right.slice(offset + rightSkip),
      maxDistance - 1,
    );
  const isSwap = left[offset] === right[offset + 1] && left[offset + 1] === right[offset];
  return (
    isRemainderWithinDistance(1, 1) ||
    isRemainderWithinDistance(1, 0) ||
    isRemainderWithinDistance(0, 1) ||
    (isSwap && isRemainderWithinDistance(2, 2))
  );
}

function findCorrections(word: string, candidates: string[]): string[] {
  if (word.length < MIN_ONE_TYPO_LENGTH) return [];

  const corrections = candidates.filter((candidate) => isWithinEditDistance(word, candidate, 1));
  if (corrections.length > 0 || word.length < MIN_TWO_TYPO_LENGTH) return corrections;

  return candidates.filter((candidate) => isWithinEditDistance(word, candidate, 2));
}

function readPostings({ lessonIds, postings }: LessonIndex, word: string): Posting[] {
  const stem = stemmer(word);
  const text = Object.hasOwn(postings, stem) && postings[stem];
  return text ? decodePostings(text, calculatePostingLength(lessonIds.length)) : [];
}

/** Keeps the posting with the highest weight for each lesson. */
function mergePostings(index: LessonIndex, words: string[]): Posting[] {
  const postings = words
    .flatMap((word) => readPostings(index, word))
    .sort((left, right) => left.weight - right.weight);
  return [...new Map(postings.map((posting) => [posting.lessonIndex, posting])).values()];
}

/** Tries `word` as written, then as a prefix if `canBePrefix`, then as a misspelling. */
export function lookUpWord(index: LessonIndex, word: string, canBePrefix: boolean): WordLookup {
  const postings = readPostings(index, word);
  if (postings.length > 0) return { postings, isCorrected: false };

  const candidates = index.headingWords[word.charAt(0)] ?? [];
  const completions =
    canBePrefix && word.length >= MIN_PREFIX_LENGTH
      ? candidates.filter((candidate) => candidate.startsWith(word))
      : [];
  if (completions.length > 0)
    return { postings: mergePostings(index, completions), isCorrected: false };

  return { postings: mergePostings(index, findCorrections(word, candidates)), isCorrected: true };
}
