import { z } from 'zod';

import { traceSchema } from './adventurePack';
import { tableSchema } from './studioPack';

const outputBlockSchema = z.discriminatedUnion('kind', [
  /** A "stdin" block echoes a line that the program has read. */
  z.object({ kind: z.enum(['stdout', 'stderr', 'stdin']), text: z.string() }),
  tableSchema.extend({ kind: z.literal('table') }),
]);

const runResultSchema = z.object({
  status: z.enum([
    'success',
    'error',
    'timeout',
    'outputLimit',
    /** The system ended the runner's process while the program was running. */
    'outOfMemory',
    /** A preview's script replaced or reloaded its document. */
    'navigated',
    'inputRequired',
    'stopped',
    'crashed',
    'unsupported',
  ]),
  /** One-based, in the learner's source. */
  errorLine: z.int().optional(),
  /** What each of the program's `domChecks` read. */
  domValues: z.array(z.string()).optional(),
  trace: traceSchema.optional(),
});

/** A preview stays live after "finished", so more output and a later failure can follow. */
export const runEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('started') }),
  z.object({ type: z.literal('output'), blocks: z.array(outputBlockSchema) }),
  z.object({ type: z.literal('finished'), result: runResultSchema }),
]);

export type OutputBlock = z.infer<typeof outputBlockSchema>;
export type TextBlock = Exclude<OutputBlock, { kind: 'table' }>;
export type RunResult = z.infer<typeof runResultSchema>;
export type RunEvent = z.infer<typeof runEventSchema>;
