import { stemmer } from 'stemmer';
import { z } from 'zod';

import { calculatePostingLength, encodePosting, HEADING_WEIGHT } from './postings';
import { splitSearchWords } from './splitSearchWords';
import type { Lesson, PackDescriptor } from '../content';

/** As in BM25, repetition saturates: this many occurrences give half of the highest text weight. */
const HALF_WEIGHT_OCCURRENCE_COUNT = 2;

const lessonIndexSchema = z.object({
  lessonIds: z.array(z.string()),
  /** Concatenated `encodePosting` results, by word stem. */
  postings: z.record(z.string(), z.string()),
  /** The words of titles and keywords by first letter, for completion and spelling correction. */
  headingWords: z.record(z.string(), z.array(z.string())),
});

/** Searched as it is parsed: converting `postings` to a Map would delay the first search. */
export type LessonIndex = z.infer<typeof lessonIndexSchema>;

export const LESSON_INDEX_PACK: PackDescriptor<LessonIndex> = {
  id: 'lesson-index',
  schema: z.compile(lessonIndexSchema),
};

interface SearchableLesson extends Omit<Lesson, 'courseId' | 'featherReward'> {
  /** The names of the lesson's subject and course. */
  topics?: string[];
}

function listHeadingWords({ title, keywords }: SearchableLesson): string[] {
  return splitSearchWords([title, ...keywords].join(' '));
}

export function getSearchableText({
  title,
  takeaway,
  keywords,
  topics = [],
  steps,
}: SearchableLesson): string {
  const stepTexts = steps.flatMap((step) => [
    step.title,
    step.body,
    step.reveal,
    step.task?.prompt,
    step.task?.explanation,
  ]);
  return [title, takeaway, ...keywords, ...topics, ...stepTexts].join(' ');
}

function calculateStemWeights(lesson: SearchableLesson): [string, number][] {
  const headingStems = new Set(listHeadingWords(lesson).map(stemmer));
  const counts = new Map<string, number>();
  for (const stem of splitSearchWords(getSearchableText(lesson)).map(stemmer)) {
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  }
  return [...counts].map(([stem, count]) => {
    const saturation = count / (count + HALF_WEIGHT_OCCURRENCE_COUNT);
    const textWeight = Math.round((HEADING_WEIGHT - 1) * saturation);
    return [stem, textWeight + (headingStems.has(stem) ? HEADING_WEIGHT : 0)];
  });
}

export function createLessonIndex(lessons: SearchableLesson[]): LessonIndex {
  const postingLength = calculatePostingLength(lessons.length);
  const postings = new Map<string, string>();
  lessons.forEach((lesson, lessonIndex) => {
    for (const [stem, weight] of calculateStemWeights(lesson)) {
      const postingText = encodePosting({ lessonIndex, weight }, postingLength);
      postings.set(stem, (postings.get(stem) ?? '') + postingText);
    }
  });

  const headingWords: Record<string, string[]> = {};
  for (const word of new Set(lessons.flatMap(listHeadingWords))) {
    (headingWords[word.charAt(0)] ??= []).push(word);
  }
  return {
    lessonIds: lessons.map(({ id }) => id),
    postings: Object.fromEntries(postings),
    headingWords,
  };
}
