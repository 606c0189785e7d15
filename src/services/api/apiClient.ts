import { errorResponseSchema } from '@tawny/domain/api';
import type { z } from 'zod';

import { ApiRequestError } from './ApiRequestError';
import type { ApiTransport } from '../AppServices';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: unknown;
  accessToken?: string;
  /** The deadline for the whole exchange, including the response body. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Both methods reject only with `ApiRequestError`. */
export interface ApiClient {
  requestText(request: ApiRequest): Promise<string>;
  requestJson<Body>(request: ApiRequest, schema: z.ZodType<Body>): Promise<Body>;
}

function parseBody<Body>(text: string, schema: z.ZodType<Body>, request: ApiRequest): Body {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new ApiRequestError('invalid_response', request, { cause });
  }
}

async function fetchResponse(
  transport: ApiTransport,
  request: ApiRequest,
): Promise<{ response: Response; text: string }> {
  const { method, path, body, accessToken, timeoutMs = DEFAULT_TIMEOUT_MS, signal } = request;
  if (signal?.aborted) {
    throw new ApiRequestError('canceled', request);
  }
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await transport.sendRequest(path, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return { response, text: await response.text() };
  } catch (cause) {
    // An aborted fetch rejects with a generic error on a device, so the signals give the cause.
    const abortCode = signal?.aborted ? 'canceled' : 'timeout';
    throw new ApiRequestError(controller.signal.aborted ? abortCode : 'unreachable', request, {
      cause,
    });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Resolves to the body of a successful response. */
export async function sendApiRequest(
  transport: ApiTransport,
  request: ApiRequest,
): Promise<string> {
  const { response, text } = await fetchResponse(transport, request);
  if (!response.ok) {
    const { error } = parseBody(text, errorResponseSchema, request);
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
    throw new ApiRequestError(error.code, request, { cause: error.message, retryAfterSeconds });
  }
  return text;
}

export function createApiClient(requestText: ApiClient['requestText']): ApiClient {
  return {
    requestText,
    requestJson: async (request, schema) => parseBody(await requestText(request), schema, request),
  };
}
