import { z } from 'zod';

import { LANGUAGES } from './language';
import { iconTableSchema, idSchema, type PackDescriptor, subjectSchema } from '../content';

/** What a studio lesson and an adventure level have in common. Ids are unique across both. */
export const exerciseSchema = z.object({
  id: idSchema,
  title: z.string(),
  explanation: z.string(),
  task: z.string(),
  hint: z.string(),
  starter: z.string(),
  solution: z.string(),
});

export const tableSchema = z.object({
  columns: z.array(z.string()),
  rows: z.array(z.array(z.string().nullable())),
});

/** Types, then clicks, then reads from the elements of a preview that match `selector`. */
const domCheckSchema = z.object({
  label: z.string(),
  /** The text to enter in the page's first input. */
  typedText: z.string().optional(),
  clickSelectors: z.array(z.string()),
  selector: z.string(),
  /** Without `attribute` or `style`, the check reads the text. */
  attribute: z.string().optional(),
  style: z.string().optional(),
  expected: z.string(),
});

const expectationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stdout'), text: z.string() }),
  tableSchema.extend({ kind: z.literal('table') }),
  z.object({ kind: z.literal('dom'), checks: z.array(domCheckSchema) }),
]);

const studioLessonSchema = exerciseSchema.extend({
  stdin: z.string(),
  expectation: expectationSchema,
});

const exampleSchema = z.object({ title: z.string(), source: z.string(), stdin: z.string() });

const trackSchema = z.object({
  language: z.enum(LANGUAGES),
  name: z.string(),
  description: z.string(),
  icon: z.string(),
  tint: subjectSchema.shape.tint,
  examples: z.array(exampleSchema),
  lessons: z.array(studioLessonSchema),
});

const sampleDatabaseSchema = z.object({
  /** The SQL that creates and fills `tables`. */
  script: z.string(),
  tables: z.array(tableSchema.extend({ name: z.string() })),
});

const studioPackSchema = z.object({
  tracks: z.array(trackSchema),
  database: sampleDatabaseSchema,
  icons: iconTableSchema,
});

export type Exercise = z.infer<typeof exerciseSchema>;
export type Table = z.infer<typeof tableSchema>;
export type DomCheck = z.infer<typeof domCheckSchema>;
export type Expectation = z.infer<typeof expectationSchema>;
export type StudioLesson = z.infer<typeof studioLessonSchema>;
export type CodeExample = z.infer<typeof exampleSchema>;
export type Track = z.infer<typeof trackSchema>;
export type SampleDatabase = z.infer<typeof sampleDatabaseSchema>;
export type StudioPack = z.infer<typeof studioPackSchema>;

export const STUDIO_PACK: PackDescriptor<StudioPack> = { id: 'studio', schema: studioPackSchema };
