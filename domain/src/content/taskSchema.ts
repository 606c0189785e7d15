import { z } from 'zod';

export const TASK_TYPES = ['tap', 'sort', 'match', 'estimate', 'timeline', 'gap'] as const;

/** Marks the missing text in the `prompt` of a gap task. */
export const GAP_MARKER = '___';

const baseTaskSchema = z.object({
  prompt: z.string(),
  /** Distinct strings in no particular order; the app shuffles them. */
  options: z.array(z.string()),
  /** Icon name by option. */
  optionIcons: z.record(z.string(), z.string()).optional(),
  hint: z.string(),
  explanation: z.string(),
});

const tapTaskSchema = baseTaskSchema.extend({
  type: z.literal('tap'),
  answer: z.string(),
  /** The line that addresses the misconception, by incorrect option. */
  optionFeedback: z.record(z.string(), z.string()),
});

const sortTaskSchema = baseTaskSchema.extend({
  type: z.literal('sort'),
  /** `options` in the correct order, top first. */
  answer: z.array(z.string()),
  /** Captions above and below the list, such as ["Slowest", "Fastest"]. */
  endLabels: z.tuple([z.string(), z.string()]).optional(),
});

const matchTaskSchema = baseTaskSchema.extend({
  type: z.literal('match'),
  /** [term, option] pairs. `options` holds the second element of every pair. */
  answer: z.array(z.tuple([z.string(), z.string()])),
});

const estimateTaskSchema = baseTaskSchema.extend({
  type: z.literal('estimate'),
  answer: z.number(),
  /** Relative to the magnitude of `answer`. */
  tolerance: z.number().nonnegative().optional(),
  unit: z.string(),
});

const timelineTaskSchema = baseTaskSchema.extend({
  type: z.literal('timeline'),
  /** `options`, earliest first. */
  answer: z.array(z.string()),
  /** Date label by option, shown after the check. */
  dates: z.record(z.string(), z.string()),
});

/** `options` is the word bank. When it is empty, the learner types the answer. */
const gapTaskSchema = baseTaskSchema.extend({
  type: z.literal('gap'),
  answer: z.string(),
  alternatives: z.array(z.string()).optional(),
  /** When true, input with missing or different diacritics is incorrect. */
  testsAccents: z.boolean().optional(),
});

export const taskSchema = z.discriminatedUnion('type', [
  tapTaskSchema,
  sortTaskSchema,
  matchTaskSchema,
  estimateTaskSchema,
  timelineTaskSchema,
  gapTaskSchema,
]);

export type TaskType = (typeof TASK_TYPES)[number];
export type Task = z.infer<typeof taskSchema>;
export type TapTask = z.infer<typeof tapTaskSchema>;
export type SortTask = z.infer<typeof sortTaskSchema>;
export type MatchTask = z.infer<typeof matchTaskSchema>;
export type EstimateTask = z.infer<typeof estimateTaskSchema>;
export type TimelineTask = z.infer<typeof timelineTaskSchema>;
export type GapTask = z.infer<typeof gapTaskSchema>;

/**
 * What a task component reports: the selected option (tap), the typed or selected text (estimate,
 * gap), the options in their displayed order (sort, timeline), or the option by term (match).
 */
export const taskInputSchema = z.union([
  z.string(),
  z.array(z.string()),
  z.record(z.string(), z.string()),
]);

export type TaskInput = z.infer<typeof taskInputSchema>;
