import type { SearchResult } from 'minisearch';

import type { LessonIndex } from './lessonIndex';
import { HEADING_FIELDS, searchWord } from './searchWord';
import { splitSearchWords } from './splitSearchWords';

const MAX_QUERY_WORD_COUNT = 16;
/** Fuzzy matching needs memory quadratic in a word's length. */
const MAX_WORD_LENGTH = 40;
const MAX_RESULT_COUNT = 20;
/** The share of the query's weight that a lesson must match. */
const MIN_COVERAGE = 0.55;
const HEADING_COVERAGE_FACTOR = 2;
/** Lower, because the supposed misspelling can be a real word that no lesson has. */
const CORRECTED_COVERAGE_FACTOR = 1.5;
const MIN_FRACTION_OF_BEST_SCORE = 0.3;

/** Topics by themselves, but beside other words they only frame the question: "How do X work?" */
const FRAMING_WORD_PATTERN = /^(?:work|mean|cause)s?$/;

export interface LessonMatch {
  lessonId: string;
}

interface Candidate extends LessonMatch {
  score: number;
  coverage: number;
}

function listQueryWords(query: string): string[] {
  const words = [...new Set(splitSearchWords(query))].filter(
    ({ length }) => length <= MAX_WORD_LENGTH,
  );
  const topicWords = words.filter((word) => !FRAMING_WORD_PATTERN.test(word));
  return (topicWords.length > 0 ? topicWords : words).slice(0, MAX_QUERY_WORD_COUNT);
}

function isHeadingMatch({ match }: SearchResult): boolean {
  return Object.values(match).some((fields) =>
    fields.some((field) => HEADING_FIELDS.includes(field)),
  );
}

/** A word weighs more the fewer lessons have it, and most when none has it. */
function collectCandidates(index: LessonIndex, words: string[]): Candidate[] {
  const searches = words.map((word) => {
    const { results, isCorrected } = searchWord(index, word, word === words.at(-1));
    return {
      results,
      headingFactor: isCorrected ? CORRECTED_COVERAGE_FACTOR : HEADING_COVERAGE_FACTOR,
      weight: Math.log(1 + index.documentCount / (results.length + 1)),
    };
  });
  const totalWeight = searches.reduce((sum, { weight }) => sum + weight, 0);

  const candidates = new Map<string, Candidate>();
  for (const { results, headingFactor, weight } of searches) {
    for (const result of results) {
      const candidate = candidates.get(result.id) ?? { lessonId: result.id, score: 0, coverage: 0 };
      candidate.score += result.score;
      candidate.coverage += ((isHeadingMatch(result) ? headingFactor : 1) * weight) / totalWeight;
      candidates.set(result.id, candidate);
    }
  }
  return [...candidates.values()];
}

/** Returns the lessons that fit keywords or a whole question, best first, or none if none fits. */
export function searchLessons(index: LessonIndex, query: string): LessonMatch[] {
  const candidates = collectCandidates(index, listQueryWords(query))
    .filter(({ coverage }) => coverage >= MIN_COVERAGE)
    .sort((left, right) => right.score - left.score);
  const minScore = (candidates[0]?.score ?? 0) * MIN_FRACTION_OF_BEST_SCORE;
  return candidates
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ lessonId }) => ({ lessonId }));
}
