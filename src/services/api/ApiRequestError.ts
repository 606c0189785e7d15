import type { ErrorCode } from '@tawny/domain/api';

/** A code from the API's error format, or the reason why there is no usable response. */
export type ApiFailureCode =
  ErrorCode | 'unreachable' | 'timeout' | 'canceled' | 'invalid_response';

interface ApiRequestErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

export class ApiRequestError extends Error {
  override readonly name = 'ApiRequestError';
  readonly code: ApiFailureCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ApiFailureCode,
    request: { method: string; path: string },
    options: ApiRequestErrorOptions = {},
  ) {
    super(`${request.method} ${request.path} failed with code "${code}"`, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function getFailureCode(error: unknown): ApiFailureCode | undefined {
  return error instanceof ApiRequestError ? error.code : undefined;
}
