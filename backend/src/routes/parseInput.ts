import type { z } from 'zod';

import { ApiError } from '../apiError';

/** A large body can have thousands of issues. */
const MAX_REPORTED_ISSUE_COUNT = 5;

/** Parses a request's body, query or parameters, and throws a 400 that names the invalid fields. */
export function parseInput<Input>(schema: z.ZodType<Input>, value: unknown): Input {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join('.') || 'input'}: ${message}`);
  throw new ApiError('invalid_request', problems.join('; '));
}
