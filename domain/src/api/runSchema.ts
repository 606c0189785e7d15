import { z } from 'zod';

import { MAX_SOURCE_LENGTH, MAX_STDIN_LENGTH } from '../studio/limits';

/** Ends `stderr` when the server stopped a program for its output. */
export const OUTPUT_LIMIT_NOTICE = '\nOutput limit of 1 MB exceeded';

export const runRequestSchema = z.object({
  language: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['java', 'python', 'sql'])),
  source: z.string().max(MAX_SOURCE_LENGTH),
  /** For SQL, a script that prepares the database. */
  stdin: z.string().max(MAX_STDIN_LENGTH).optional(),
});

export const runResponseSchema = z.object({
  stdout: z.string(),
  stderr: z.string(),
  timedOut: z.boolean(),
});

export type RunRequest = z.infer<typeof runRequestSchema>;
export type RunResponse = z.infer<typeof runResponseSchema>;
