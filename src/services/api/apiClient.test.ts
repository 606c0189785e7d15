import { z } from 'zod';

import { createApiClient, sendApiRequest } from './apiClient';
import { createErrorResponse, createFakeApiTransport } from '../../../dev/apiTransport.fake';

const REQUEST = { method: 'POST', path: '/echo', body: { count: 2 } };
const SCHEMA = z.object({ count: z.int() });

function requestEcho(handler, overrides = {}) {
  const transport = createFakeApiTransport(handler && { 'POST /echo': handler });
  const client = createApiClient((request) => sendApiRequest(transport, request));
  return client.requestJson({ ...REQUEST, ...overrides }, SCHEMA).catch((error) => error);
}

function createPendingResponse() {
  return new Promise(() => {});
}

describe('requestJson', () => {
  it('resolves to the parsed response body', async () => {
    expect(await requestEcho(({ body }) => body)).toEqual({ count: 2 });
  });

  it('rejects with the code of an error response', async () => {
    const error = await requestEcho(() => createErrorResponse(404, 'not_found'));

    expect(error.code).toBe('not_found');
  });

  it('reads Retry-After from an error response', async () => {
    const error = await requestEcho(() =>
      createErrorResponse(503, 'service_unavailable', { 'Retry-After': '30' }),
    );

    expect(error.retryAfterSeconds).toBe(30);
  });

  it.each([
    ['a body that fails the schema', () => ({ count: 'two' })],
    ['the HTML page of a captive portal', () => new Response('<html></html>')],
  ])('rejects with invalid_response for %s', async (_, handler) => {
    expect((await requestEcho(handler)).code).toBe('invalid_response');
  });

  it('rejects with unreachable when there is no connection', async () => {
    expect((await requestEcho(undefined)).code).toBe('unreachable');
  });

  it('rejects with timeout after 10 seconds', async () => {
    const result = requestEcho(createPendingResponse);

    jest.advanceTimersByTime(10_000);

    expect((await result).code).toBe('timeout');
  });

  it('rejects with canceled when the caller aborts', async () => {
    const controller = new AbortController();
    const result = requestEcho(createPendingResponse, { signal: controller.signal });

    controller.abort();

    expect((await result).code).toBe('canceled');
  });
});
