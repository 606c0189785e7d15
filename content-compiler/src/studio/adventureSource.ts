import {
  type AdventurePack,
  COMMAND_NAMES,
  type CommandName,
  type LevelMap,
  listTiles,
  TILES,
} from '@tawny/domain/studio';
import { z } from 'zod';

import { createExercisesSchema, exerciseSourceSchema, titleSchema } from './exerciseSource';
import {
  createEntriesSchema,
  createListSchema,
  limitWords,
  textSchema,
} from '../sources/sourceSchemas';

/** In the order of their headings. */
const START_MARKERS = '^>v<';
const GOAL_MARKER = 'N';
const MARKER_PATTERN = /[\^>v<N]/g;
/** A larger grid has squares too small to read on a phone. */
const MAX_COLUMN_COUNT = 11;
const MAX_ROW_COUNT = 7;

const commandNameSchema = z.enum(COMMAND_NAMES);

function locateMarkers(rows: string[], context: z.RefinementCtx): LevelMap {
  const tiles = listTiles(rows);
  const [start, ...otherStarts] = tiles.filter(({ tile }) => START_MARKERS.includes(tile));
  const [goal, ...otherGoals] = tiles.filter(({ tile }) => tile === GOAL_MARKER);
  if (!start || !goal || otherStarts.length + otherGoals.length > 0) {
    context.addIssue(`expected one start (${START_MARKERS}) and one nest (${GOAL_MARKER})`);
    return z.NEVER;
  }
  return {
    grid: rows.map((row) => row.replace(MARKER_PATTERN, TILES.path)),
    start: { x: start.x, y: start.y, heading: START_MARKERS.indexOf(start.tile) },
    goal: { x: goal.x, y: goal.y },
  };
}

export const gridSchema = textSchema
  .regex(/^[.#~kG1-9^>v<N\s]+$/, 'expected only the characters . # ~ k G N 1-9 ^ > v <')
  .transform((text) => text.split(/\s+/))
  .refine(
    (rows) => new Set(rows.map((row) => row.length)).size === 1,
    'expected rows of equal length',
  )
  .refine(
    (rows) => rows.length <= MAX_ROW_COUNT && rows.every((row) => row.length <= MAX_COLUMN_COUNT),
    `expected at most ${MAX_COLUMN_COUNT} columns and ${MAX_ROW_COUNT} rows`,
  )
  .transform(locateMarkers);

const levelSchema = exerciseSourceSchema.extend({
  grid: gridSchema,
  introduces: createListSchema(commandNameSchema).default([]),
});

export const adventureSourceSchema: z.ZodType<Omit<AdventurePack, 'icons'>> = z
  .strictObject({
    commands: z.record(commandNameSchema, limitWords(20)),
    chapters: createEntriesSchema(titleSchema, createExercisesSchema('adventure', levelSchema)),
  })
  .transform(({ commands, chapters }) => {
    let commandNames: CommandName[] = [];
    return {
      commandDescriptions: commands,
      chapters: chapters.map(([title, levels]) => ({
        title,
        levels: levels.map(({ grid: levelMap, introduces, ...level }) => {
          commandNames = [...commandNames, ...introduces];
          return { ...level, ...levelMap, commandNames };
        }),
      })),
    };
  });
