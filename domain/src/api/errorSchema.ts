import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid_request',
  'invalid_code',
  'expired_code',
  'unauthorized',
  'not_found',
  'quota_exceeded',
  'payload_too_large',
  'unsupported_media_type',
  'unsuitable_topic',
  'rate_limited',
  'internal_error',
  'service_unavailable',
]);

/** The body of every 4xx and 5xx response. `message` is for programmers, not for learners. */
export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
