import { stemmer } from 'stemmer';

import { splitSearchWords } from './splitSearchWords';
import type { Lesson } from '../content';

/** Shared equally by all lessons, so that the index pack stays under MAX_PACK_BYTE_COUNT. */
const TOTAL_STEP_TERM_COUNT = 34_000;

export interface SearchableLesson extends Omit<Lesson, 'courseId' | 'featherReward'> {
  /** The names of the lesson's subject and course. */
  topics?: string[];
}

/** Each field holds space-separated index terms. */
export interface LessonDocument {
  id: string;
  title: string;
  keywords: string;
  text: string;
}

function listStems(text: string): string[] {
  return splitSearchWords(text).map(stemmer);
}

/** Keeps the whole words too, because a misspelt or unfinished word has a different stem. */
function joinWordsAndStems(text: string): string {
  return [...new Set([...splitSearchWords(text), ...listStems(text)])].join(' ');
}

function listStepTerms({ steps }: SearchableLesson): string[] {
  const texts = steps.flatMap(({ title, body, reveal, task }) => [
    title,
    body,
    reveal,
    task?.prompt,
    task?.explanation,
  ]);
  return listStems(texts.join(' ')).filter((term) => !/^\d/.test(term));
}

function countTerms(terms: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const term of terms) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

/** Of a lesson's steps, only the terms with the highest TF-IDF are indexed. */
export function createDocuments(lessons: SearchableLesson[]): LessonDocument[] {
  const entries = lessons.map((lesson) => ({ lesson, stepTerms: listStepTerms(lesson) }));
  const lessonCounts = countTerms(entries.flatMap(({ stepTerms }) => [...new Set(stepTerms)]));

  function rankTerms(terms: string[]): string[] {
    return [...countTerms(terms)]
      .map(([term, count]) => ({
        term,
        weight: count * Math.log(1 + lessons.length / (lessonCounts.get(term) ?? 1)),
      }))
      .sort((left, right) => right.weight - left.weight)
      .map(({ term }) => term);
  }

  return entries.map(({ lesson, stepTerms }) => {
    const summaryTerms = listStems([lesson.takeaway, ...(lesson.topics ?? [])].join(' '));
    const selectedTerms = new Set(
      rankTerms(stepTerms).slice(0, Math.floor(TOTAL_STEP_TERM_COUNT / lessons.length)),
    );
    return {
      id: lesson.id,
      title: joinWordsAndStems(lesson.title),
      keywords: joinWordsAndStems(lesson.keywords.join(' ')),
      text: [...summaryTerms, ...stepTerms.filter((term) => selectedTerms.has(term))].join(' '),
    };
  });
}
