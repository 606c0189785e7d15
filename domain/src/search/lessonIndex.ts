import MiniSearch, { type AsPlainObject, type Options } from 'minisearch';
import { z } from 'zod';

import { createDocuments, type LessonDocument, type SearchableLesson } from './createDocuments';
import type { PackDescriptor } from '../content';

export type LessonIndex = MiniSearch<LessonDocument>;

const INDEX_OPTIONS: Options<LessonDocument> = {
  fields: ['title', 'keywords', 'text'],
  tokenize: (terms) => terms.split(' '),
  searchOptions: { boost: { title: 1.2, keywords: 1.5 } },
};

/** MiniSearch owns this format and checks its version in `loadLessonIndex`. */
export const LESSON_INDEX_PACK: PackDescriptor<AsPlainObject> = {
  id: 'lesson-index',
  schema: z.custom<AsPlainObject>((value) => typeof value === 'object' && value !== null),
};

export function createLessonIndex(lessons: SearchableLesson[]): LessonIndex {
  const index = new MiniSearch(INDEX_OPTIONS);
  index.addAll(createDocuments(lessons));
  return index;
}

export function loadLessonIndex(pack: AsPlainObject): LessonIndex {
  return MiniSearch.loadJS(pack, INDEX_OPTIONS);
}
