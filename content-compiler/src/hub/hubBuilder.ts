import { iconTableSchema } from '@tawny/domain/content';
import {
  describeArtworkPack,
  describeMonthPack,
  MOMENT_SCHEDULE,
  POST_SCHEDULE,
  type Schedule,
  groupItems,
} from '@tawny/domain/hub';

import { filterSelected, type HubEntry } from './hubEntry';
import { lintEntries, lintMomentDates, lintMomentPictures, lintPosts } from './lintEntries';
import { loadMoments, MOMENTS_DIRECTORY } from './loadMoments';
import { loadPosts, POSTS_DIRECTORY } from './loadPosts';
import { summarizeMoments, summarizePosts } from './summarizeHub';
import { loadCurriculum } from '../catalogue/loadCurriculum';
import { createPack, type Pack, type PackBuilder } from '../packs/packBuilder';
import { lintTotalSize, summarizePacks } from '../packs/packSizes';
import { type BuildContext, isSelected } from '../sources/buildContext';

const MAX_HUB_BYTE_COUNT = 3_500_000;

function createMonthPacks<Entry>(
  schedule: Schedule<Entry>,
  entries: NoInfer<Entry>[],
  sourcePath: string,
): Pack[] {
  const { getDate, schema } = schedule;
  const sortedEntries = entries.toSorted((left, right) =>
    getDate(left).localeCompare(getDate(right)),
  );
  const entriesByPackId = groupItems(
    sortedEntries,
    (entry) => describeMonthPack(schedule, getDate(entry)).id,
  );
  return [...entriesByPackId].map(([id, group]) => createPack({ id, schema }, group, sourcePath));
}

function createArtworkPacks(entries: HubEntry[]): Pack[] {
  const artwork = new Map(entries.flatMap((entry) => Object.entries(entry.artwork)));
  const artworkByPackId = groupItems(
    [...artwork],
    ([artworkId]) => describeArtworkPack(artworkId).id,
  );
  return [...artworkByPackId].map(([id, group]) =>
    createPack({ id, schema: iconTableSchema }, Object.fromEntries(group), POSTS_DIRECTORY),
  );
}

/** A duplicate is reported at the later entry, which must be the selected one to be printed. */
function moveSelectedLast<Entry extends HubEntry>(
  context: BuildContext,
  entries: Entry[],
): Entry[] {
  return [
    ...entries.filter(({ location }) => !isSelected(context, location.file)),
    ...filterSelected(context, entries),
  ];
}

export const hubBuilder: PackBuilder = {
  sourcePaths: [POSTS_DIRECTORY, MOMENTS_DIRECTORY],
  async buildPacks(context) {
    const { subjects, lessonIds } = await loadCurriculum(context);
    const posts = await loadPosts(context);
    const moments = await loadMoments(context);
    const entries = [...posts, ...moments];
    const packs = [
      ...createMonthPacks(POST_SCHEDULE, posts, POSTS_DIRECTORY),
      ...createMonthPacks(MOMENT_SCHEDULE, moments, MOMENTS_DIRECTORY),
      ...createArtworkPacks(entries),
    ];
    context.diagnostics.push(
      ...lintEntries(moveSelectedLast(context, entries), lessonIds),
      ...lintPosts(filterSelected(context, posts), new Set(subjects.map(({ id }) => id))),
      ...lintMomentPictures(moveSelectedLast(context, moments)),
      ...lintMomentDates(filterSelected(context, moments)),
      ...lintTotalSize(packs, 'the packs of posts, moments and artwork', MAX_HUB_BYTE_COUNT),
    );
    return {
      packs,
      summaryLines: [
        ...summarizePosts(filterSelected(context, posts)),
        summarizeMoments(filterSelected(context, moments)),
        `Packs of all posts, moments and artwork: ${summarizePacks(packs)}`,
      ],
    };
  },
};
