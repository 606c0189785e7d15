import type { ErrorCode } from '@tawny/domain/api';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  expired_code: 400,
  unauthorized: 401,
  not_found: 404,
  quota_exceeded: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  unsuitable_topic: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  /** The value of the Retry-After header. */
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: { retryAfterSeconds?: number } = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
