import { z } from 'zod';

import { describeMonthPack, MOMENT_SCHEDULE, type Schedule } from './hubPacks';
import type { DailyMoment } from './postSchema';
import type { Manifest, PackDescriptor } from '../content';

export interface PackSource {
  manifest: Manifest;
  readPack<Pack>(descriptor: PackDescriptor<Pack>): Promise<Pack>;
}

/** Returns the ids of the month packs up to the month of `today`, earliest first. */
function listPackIds<Entry>(
  { manifest }: PackSource,
  schedule: Schedule<Entry>,
  today: string,
): string[] {
  const lastPackId = describeMonthPack(schedule, today).id;
  return manifest.packs
    .map(({ id }) => id)
    .filter((id) => id.startsWith(schedule.packIdPrefix) && id <= lastPackId)
    .sort();
}

async function readMonth<Entry>(
  source: PackSource,
  { schema, getDate }: Schedule<Entry>,
  packId: string,
  today: string,
): Promise<Entry[]> {
  const entries = await source.readPack({ id: packId, schema });
  return entries.filter((entry) => getDate(entry) <= today);
}

/** Resolves to every entry dated `today` or earlier. */
export async function readPublishedEntries<Entry>(
  source: PackSource,
  schedule: Schedule<Entry>,
  today: string,
): Promise<Entry[]> {
  // Compiling costs as much as parsing several months, so `readLatestEntries` does not compile.
  const compiledSchedule = { ...schedule, schema: z.compile(schedule.schema) };
  const months = listPackIds(source, schedule, today).map((packId) =>
    readMonth(source, compiledSchedule, packId, today),
  );
  return (await Promise.all(months)).flat();
}

/** Resolves to the published entries of the latest month that has any, and reads no earlier pack. */
export async function readLatestEntries<Entry>(
  source: PackSource,
  schedule: Schedule<Entry>,
  today: string,
): Promise<Entry[]> {
  for (const packId of listPackIds(source, schedule, today).reverse()) {
    const entries = await readMonth(source, schedule, packId, today);
    if (entries.length > 0) {
      return entries;
    }
  }
  return [];
}

/** Resolves to the latest moment dated `today` or earlier. */
export async function readDailyMoment(
  source: PackSource,
  today: string,
): Promise<DailyMoment | undefined> {
  return (await readLatestEntries(source, MOMENT_SCHEDULE, today)).at(-1);
}
