import { basename } from 'node:path';

import { idSchema } from '@tawny/domain/content';
import type { DailyMoment } from '@tawny/domain/hub';
import { z } from 'zod';

import { wordsSchema } from './compileScene';
import { bodySchema, compileEntryScene, dateSchema, type HubEntry, loadEntries } from './hubEntry';
import { memoizeLoader } from '../sources/buildContext';
import type { SourceNode } from '../sources/SourceNode';
import { limitCharacters } from '../sources/sourceSchemas';

export const MOMENTS_DIRECTORY = 'moments';

const momentSourceSchema = z
  .strictObject({
    number: limitCharacters(14).optional(),
    title: limitCharacters(52),
    text: bodySchema,
    source: limitCharacters(70),
    lesson: idSchema.optional(),
    scene: wordsSchema.optional(),
    space: wordsSchema.optional(),
  })
  .refine(({ number, space }) => number ?? space, 'expected "number" or "space"');

export type CompiledMoment = DailyMoment & HubEntry;

async function compileMoment(node: SourceNode, date: string): Promise<CompiledMoment | undefined> {
  const month = basename(node.location.file, '.yaml');
  if (!dateSchema.safeParse(date).success || !date.startsWith(`${month}-`)) {
    node.reportProblem(`expected a date in the file's month, ${month}, as yyyy-mm-dd`);
    return undefined;
  }
  const fields = node.parseValue(momentSourceSchema);
  const compiledScene = fields && (await compileEntryScene(node, date, fields));
  if (!fields || !compiledScene) {
    return undefined;
  }
  const { number, title, text, source, lesson } = fields;
  return {
    ...compiledScene,
    id: date,
    date,
    kind: number === undefined ? 'image' : 'number',
    number,
    title,
    body: text,
    source,
    lessonId: lesson,
    location: node.location,
  };
}

export const loadMoments = memoizeLoader((context) =>
  loadEntries(context, MOMENTS_DIRECTORY, compileMoment),
);
