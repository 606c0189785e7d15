import { createQuizTask, groupItems } from '@tawny/domain/hub';
import { addLocalDays } from '@tawny/domain/progress';

import type { HubEntry } from './hubEntry';
import type { CompiledMoment } from './loadMoments';
import { type CompiledPost, POSTS_DIRECTORY } from './loadPosts';
import { createRepetitionKey, listLongSentences } from '../lint/lintRepetition';
import { lintOptionLengths } from '../lint/optionLengths';
import type { Diagnostic } from '../sources/diagnostics';

const MIN_SERIES_PART_COUNT = 3;
const MAX_SERIES_PART_COUNT = 5;

function createDiagnostic({ id, location }: HubEntry, cause: string): Diagnostic {
  return { ...location, message: `${id}: ${cause}` };
}

/** Reports each value of `listValues` that an earlier entry also has. */
function lintDuplicates(
  entries: HubEntry[],
  name: string,
  listValues: (entry: HubEntry) => string[],
): Diagnostic[] {
  const firstEntries = new Map<string, HubEntry>();
  return entries.flatMap((entry) =>
    listValues(entry).flatMap((value) => {
      const key = createRepetitionKey(value);
      const first = firstEntries.get(key) ?? entry;
      firstEntries.set(key, first);
      const { file, line } = first.location;
      return first === entry
        ? []
        : createDiagnostic(entry, `${name} "${value}" repeats content/${file}:${line}`);
    }),
  );
}

export function lintEntries(entries: HubEntry[], lessonIds: Set<string>): Diagnostic[] {
  return [
    ...lintDuplicates(entries, 'id', ({ id }) => [id]),
    ...lintDuplicates(entries, 'title', ({ title }) => [title]),
    ...lintDuplicates(entries, 'sentence', ({ body }) => listLongSentences(body)),
    ...entries
      .filter(({ lessonId }) => lessonId !== undefined && !lessonIds.has(lessonId))
      .map((entry) =>
        createDiagnostic(entry, `lesson "${entry.lessonId}" is not in the curriculum`),
      ),
  ];
}

function lintSeriesPart(post: CompiledPost, posts: CompiledPost[]): Diagnostic[] {
  if (!post.series) {
    return [];
  }
  const { title, partNumber, partCount } = post.series;
  if (partCount < MIN_SERIES_PART_COUNT || partCount > MAX_SERIES_PART_COUNT) {
    return [
      createDiagnostic(
        post,
        `expected ${MIN_SERIES_PART_COUNT} to ${MAX_SERIES_PART_COUNT} parts in series "${title}", received ${partCount}`,
      ),
    ];
  }
  const previousPart = posts.find(
    ({ seriesId, series }) => seriesId === post.seriesId && series?.partNumber === partNumber - 1,
  );
  return previousPart && previousPart.publishedAt > post.publishedAt
    ? [
        createDiagnostic(
          post,
          `expected a date on or after the previous part's ${previousPart.publishedAt}, received ${post.publishedAt}`,
        ),
      ]
    : [];
}

export function lintPosts(posts: CompiledPost[], subjectIds: Set<string>): Diagnostic[] {
  const postsByPath = groupItems(posts, ({ location }) => location.file).set(
    POSTS_DIRECTORY,
    posts,
  );
  return [
    ...posts.flatMap((post) => lintSeriesPart(post, posts)),
    ...posts.flatMap((post) =>
      post.topics
        .filter((topic) => !subjectIds.has(topic))
        .map((topic) =>
          createDiagnostic(
            post,
            `expected a subject id as the file name and in "also", received "${topic}"`,
          ),
        ),
    ),
    ...[...postsByPath].flatMap(([path, group]) =>
      lintOptionLengths(
        path,
        group.flatMap((post) => createQuizTask(post) ?? []),
      ),
    ),
  ];
}

export function lintMomentPictures(moments: CompiledMoment[]): Diagnostic[] {
  return lintDuplicates(moments, 'icon list', ({ scene }) =>
    scene.icons.length > 0 ? [scene.icons.join(', ')] : [],
  );
}

/** Reports each gap between the first and the last of `moments`. */
export function lintMomentDates(moments: CompiledMoment[]): Diagnostic[] {
  const sortedMoments = moments.toSorted((left, right) => left.date.localeCompare(right.date));
  return sortedMoments.flatMap((moment, index) => {
    const previous = sortedMoments[index - 1];
    const expectedDate = previous ? addLocalDays(previous.date, 1) : moment.date;
    return moment.date === expectedDate
      ? []
      : createDiagnostic(moment, `expected one moment a day; ${expectedDate} has no valid moment`);
  });
}
