import type { ErrorResponse } from '@tawny/domain/api';
import type { NextFunction, Request, Response } from 'express';

import { ApiError } from '../apiError';
import { DatabaseUnavailableError } from '../database';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  // Express throws this while it decodes route parameters.
  if (error instanceof URIError) {
    return new ApiError('invalid_request', 'The request path has invalid percent-encoding');
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(
  error: Error,
  _request: Request,
  response: Response<ErrorResponse>,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, retryAfterSeconds } = convertToApiError(error);
  // pino-http logs `response.err`. Client errors stay out of the log, because they can quote input.
  if (status >= 500) {
    response.err = error;
  }
  if (retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  if (code === 'unauthorized') {
    response.set('WWW-Authenticate', 'Bearer');
  }
  response.status(status).set('Cache-Control', 'no-store').json({ error: { code, message } });
}
