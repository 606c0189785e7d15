import type { LessonIndex } from './lessonIndex';
import { lookUpWord } from './lookUpWord';
import { HEADING_WEIGHT } from './postings';
import { splitSearchWords } from './splitSearchWords';

const MAX_QUERY_WORD_COUNT = 16;
const MAX_WORD_LENGTH = 40;
const MAX_RESULT_COUNT = 20;
/** The fraction of the query's total inverse document frequency that a lesson must match. */
const MIN_COVERAGE = 0.55;
const HEADING_COVERAGE_FACTOR = 2;
/** Lower, because the supposed misspelling can be a real word that no lesson has. */
const CORRECTED_COVERAGE_FACTOR = 1.5;
/** Added for each matched word, which favours several words over many repeats of one. */
const MATCH_WEIGHT = 3;
const MIN_FRACTION_OF_BEST_SCORE = 0.35;

/** Topics by themselves, but beside other words they only frame the question: "How do X work?" */
const FRAMING_WORD_PATTERN = /^(?:work|mean|cause)s?$/;

interface LessonMatch {
  lessonId: string;
}

interface Candidate {
  lessonIndex: number;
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

/** A word's inverse document frequency is highest when no lesson has it. */
function collectCandidates(index: LessonIndex, words: string[]): Candidate[] {
  const lookups = words.map((word) => {
    const lookup = lookUpWord(index, word, word === words.at(-1));
    return {
      ...lookup,
      inverseFrequency: Math.log(1 + index.lessonIds.length / (lookup.postings.length + 1)),
    };
  });
  const totalInverseFrequency = lookups.reduce(
    (sum, { inverseFrequency }) => sum + inverseFrequency,
    0,
  );

  const candidates = new Map<number, Candidate>();
  for (const { postings, isCorrected, inverseFrequency } of lookups) {
    const headingFactor = isCorrected ? CORRECTED_COVERAGE_FACTOR : HEADING_COVERAGE_FACTOR;
    for (const { lessonIndex, weight } of postings) {
      const candidate = candidates.get(lessonIndex) ?? { lessonIndex, score: 0, coverage: 0 };
      candidate.score += inverseFrequency * (MATCH_WEIGHT + weight);
      candidate.coverage +=
        ((weight >= HEADING_WEIGHT ? headingFactor : 1) * inverseFrequency) / totalInverseFrequency;
      candidates.set(lessonIndex, candidate);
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
    .flatMap(({ lessonIndex }) => index.lessonIds[lessonIndex] ?? [])
    .map((lessonId) => ({ lessonId }));
}
