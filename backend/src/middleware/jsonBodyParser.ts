import express, { type RequestHandler } from 'express';

import { ApiError } from '../apiError';

export const MAX_BODY_BYTE_COUNT = 512 * 1024;
/** Schema validation and JSON.stringify are recursive, so deep input would overflow the stack. */
export const MAX_BODY_DEPTH = 32;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function convertParserError(error: Error & { status: number }): Error {
  switch (error.status) {
    case 400:
      return new ApiError('invalid_request', `The request body is malformed: ${error.message}`);
    case 413:
      return new ApiError(
        'payload_too_large',
        `The request body exceeds ${MAX_BODY_BYTE_COUNT} bytes`,
      );
    case 415:
      return new ApiError('unsupported_media_type', `The request body has an ${error.message}`);
    default:
      return error;
  }
}

export function createJsonBodyParser(): RequestHandler {
  const parseJson = express.json({ limit: MAX_BODY_BYTE_COUNT });

  return (request, response, next) => {
    parseJson(request, response, (error) => {
      if (error) {
        next(convertParserError(error));
      } else if (exceedsDepth(request.body, MAX_BODY_DEPTH)) {
        const message = `The request body exceeds the nesting depth of ${MAX_BODY_DEPTH}`;
        next(new ApiError('invalid_request', message));
      } else {
        next();
      }
    });
  };
}
