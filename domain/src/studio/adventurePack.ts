import { z } from 'zod';

import { COMMAND_NAMES } from './grid';
import { exerciseSchema } from './studioPack';
import { iconTableSchema, type PackDescriptor } from '../content';

const cellSchema = z.object({ x: z.int(), y: z.int() });

/** `heading` counts clockwise quarter turns from north. It is unbounded, so that turns animate. */
const poseSchema = cellSchema.extend({ heading: z.int() });

const levelSchema = exerciseSchema.extend({
  grid: z.array(z.string()),
  start: poseSchema,
  goal: cellSchema,
  /** The commands introduced up to this level. */
  commandNames: z.array(z.enum(COMMAND_NAMES)),
});

const adventurePackSchema = z.object({
  chapters: z.array(z.object({ title: z.string(), levels: z.array(levelSchema) })),
  commandDescriptions: z.record(z.enum(COMMAND_NAMES), z.string()),
  icons: iconTableSchema,
});

const traceStepSchema = z.object({
  line: z.int(),
  commandName: z.enum(COMMAND_NAMES),
  /** What a sensing command returned, as a Python literal. */
  returnValue: z.string().optional(),
  pose: poseSchema,
  /** The key or gate that this step removed. */
  clearedCell: cellSchema.optional(),
});

export const traceSchema = z.object({
  steps: z.array(traceStepSchema),
  /** Absent when the program ended before the world stopped it. */
  ending: z
    .enum([
      'goal',
      'treeAhead',
      'waterAhead',
      'gateAhead',
      'noWater',
      'noLanding',
      'noKeyHere',
      'noKeyHeld',
      'noGate',
      'stepLimit',
    ])
    .optional(),
});

export type Pose = z.infer<typeof poseSchema>;
export type AdventureLevel = z.infer<typeof levelSchema>;
export type LevelMap = Pick<AdventureLevel, 'grid' | 'start' | 'goal'>;
export type AdventurePack = z.infer<typeof adventurePackSchema>;
export type TraceStep = z.infer<typeof traceStepSchema>;
export type Trace = z.infer<typeof traceSchema>;
export type TraceEnding = NonNullable<Trace['ending']>;

export const ADVENTURE_ICON_NAMES = { goal: 'nest-with-eggs', key: 'key', gate: 'door' } as const;

export const ADVENTURE_PACK: PackDescriptor<AdventurePack> = {
  id: 'adventure',
  schema: adventurePackSchema,
};

export function listLevels({ chapters }: AdventurePack): AdventureLevel[] {
  return chapters.flatMap(({ levels }) => levels);
}
