import type { LessonIndex } from './lessonIndex';
import { HEADING_FIELDS, searchWord } from './searchWord';
import { splitSearchWords } from './splitSearchWords';

const MAX_QUERY_WORD_COUNT = 16;
/** Fuzzy matching needs memory quadratic in a word's length. */
const MAX_WORD_LENGTH = 40;
const MAX_RESULT_COUNT = 20;
/** The fraction of the query's words that a lesson must exceed. A heading match counts twice. */
const MIN_COVERAGE = 0.5;
const MIN_FRACTION_OF_BEST_SCORE = 0.2;

export interface LessonMatch {
  lessonId: string;
}

interface Candidate extends LessonMatch {
  score: number;
  matchCount: number;
}

function collectCandidates(index: LessonIndex, words: string[]): Candidate[] {
  const candidates = new Map<string, Candidate>();
  for (const word of words) {
    for (const { id, score, match } of searchWord(index, word, word === words.at(-1))) {
      const isHeadingMatch = Object.values(match).some((fields) =>
        fields.some((field) => HEADING_FIELDS.includes(field)),
      );
      const candidate = candidates.get(id) ?? { lessonId: id, score: 0, matchCount: 0 };
      candidate.score += score;
      candidate.matchCount += isHeadingMatch ? 2 : 1;
      candidates.set(id, candidate);
    }
  }
  return [...candidates.values()];
}

/** Returns the lessons that fit keywords or a whole question, best first, or none if none fits. */
export function searchLessons(index: LessonIndex, query: string): LessonMatch[] {
  const words = [...new Set(splitSearchWords(query))]
    .filter((word) => word.length <= MAX_WORD_LENGTH)
    .slice(0, MAX_QUERY_WORD_COUNT);
  const candidates = collectCandidates(index, words)
    .filter(({ matchCount }) => matchCount / words.length > MIN_COVERAGE)
    .sort((left, right) => right.score - left.score);
  const minScore = (candidates[0]?.score ?? 0) * MIN_FRACTION_OF_BEST_SCORE;
  return candidates
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ lessonId }) => ({ lessonId }));
}
