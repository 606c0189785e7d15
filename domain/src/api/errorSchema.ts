import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid_request',
  'not_found',
  'payload_too_large',
  'unsupported_media_type',
  'internal_error',
  'service_unavailable',
]);

/** The body of every 4xx and 5xx response. `message` is for programmers, not for learners. */
export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
