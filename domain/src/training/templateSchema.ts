import { z } from 'zod';

import { idSchema, type PackDescriptor } from '../content';

/** The least distance between two values of an order: absolute, or relative to the smaller. */
const separationSchema = z.object({ amount: z.number().positive(), isRelative: z.boolean() });

const textPairSchema = z.tuple([z.string(), z.string()]);

const variableSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('range'),
    name: z.string(),
    min: z.number(),
    max: z.number(),
    step: z.number().positive(),
  }),
  z.object({
    kind: z.literal('choice'),
    /** Each option binds the same names. */
    options: z.array(z.record(z.string(), z.union([z.number(), z.string()]))).min(1),
  }),
  z.object({ kind: z.literal('derived'), name: z.string(), expression: z.string() }),
]);

const baseTemplateSchema = z.object({
  /** Starts with `subjectId` and a hyphen, so that the id alone identifies its pack. */
  id: idSchema,
  subjectId: idSchema,
  /** The lesson that unlocks the template. */
  lessonId: idSchema,
  hint: z.string(),
});

/** Its texts may hold `{expression}` placeholders. */
const baseNumericSchema = baseTemplateSchema.extend({
  kind: z.literal('numeric'),
  /** In evaluation order. */
  variables: z.array(variableSchema),
  /** Expressions that must all be true. */
  constraints: z.array(z.string()),
  prompt: z.string(),
  explanation: z.string(),
});

const numericTemplateSchema = z.discriminatedUnion('taskType', [
  baseNumericSchema.extend({
    taskType: z.literal('estimate'),
    answerExpression: z.string(),
    unit: z.string(),
    tolerance: z.number().nonnegative(),
  }),
  baseNumericSchema.extend({ taskType: z.literal('gap'), answer: z.string() }),
  baseNumericSchema.extend({
    taskType: z.literal('tap'),
    answer: z.string(),
    /** [option, feedback if it is incorrect] pairs. One option equals `answer`. */
    options: z.array(textPairSchema),
  }),
  baseNumericSchema.extend({
    taskType: z.literal('sort'),
    /** [item, expression] pairs. The item with the lowest value is first. */
    items: z.array(textPairSchema),
    separation: separationSchema,
    endLabels: textPairSchema.optional(),
  }),
]);

const factRowSchema = z.object({
  /** The item to arrange, or the prompt of a tap or gap task. */
  text: z.string(),
  /** What belongs to `text`: its partner, answer, quantity or date. */
  value: z.string(),
  /** Orders the rows of a sort or timeline task, lowest first. */
  sortKey: z.number().default(0),
  explanation: z.string(),
  /** Rows that share a group are too alike to appear in one task. */
  groupIndexes: z.array(z.int()),
});

const baseTableSchema = baseTemplateSchema.extend({
  kind: z.literal('table'),
  rows: z.array(factRowSchema),
});

const tableTemplateSchema = z.discriminatedUnion('taskType', [
  baseTableSchema.extend({ taskType: z.enum(['tap', 'gap']) }),
  baseTableSchema.extend({ taskType: z.literal('match'), prompt: z.string() }),
  baseTableSchema.extend({
    taskType: z.enum(['sort', 'timeline']),
    prompt: z.string(),
    separation: separationSchema,
    endLabels: textPairSchema.optional(),
  }),
]);

const trainingPackSchema = z.object({
  templates: z.array(z.discriminatedUnion('kind', [numericTemplateSchema, tableTemplateSchema])),
});

export type Separation = z.infer<typeof separationSchema>;
export type TemplateVariable = z.infer<typeof variableSchema>;
export type FactRow = z.infer<typeof factRowSchema>;
export type NumericTemplate = z.infer<typeof numericTemplateSchema>;
export type TableTemplate = z.infer<typeof tableTemplateSchema>;
export type TrainingTemplate = NumericTemplate | TableTemplate;
type TrainingPack = z.infer<typeof trainingPackSchema>;

export function describeTrainingPack(subjectId: string): PackDescriptor<TrainingPack> {
  return { id: `training-${subjectId}`, schema: trainingPackSchema };
}
