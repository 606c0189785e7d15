import type { ErrorCode } from '@tawny/domain/api';

import type { ApiTransport } from '../src/services/AppServices';

interface FakeRequest {
  /** The method and the path without its query, such as "GET /sync". */
  route: string;
  query: URLSearchParams;
  authorization: string | null;
  body: unknown;
}

/** Returns a `Response`, or a value to send as JSON with status 200. */
type FakeHandler = (request: FakeRequest) => unknown;

interface FakeApiTransport extends ApiTransport {
  /** By route. A request to any other route fails as it does without a connection. */
  handlers: Record<string, FakeHandler>;
  requests: FakeRequest[];
}

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  headers?: HeadersInit,
): Response {
  return new Response(JSON.stringify({ error: { code, message: 'fake error' } }), {
    status,
    headers,
  });
}

function rejectOnAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('fake request was aborted')));
  });
}

export function createFakeApiTransport(
  handlers: Record<string, FakeHandler> = {},
): FakeApiTransport {
  const transport: FakeApiTransport = { handlers, requests: [], sendRequest };

  async function sendRequest(path: string, init: RequestInit): Promise<Response> {
    const [pathname, search] = path.split('?');
    const request: FakeRequest = {
      route: `${init.method} ${pathname}`,
      query: new URLSearchParams(search),
      authorization: new Headers(init.headers).get('Authorization'),
      body: typeof init.body === 'string' ? JSON.parse(init.body) : undefined,
    };
    transport.requests.push(request);
    const handler = transport.handlers[request.route];
    if (!handler) {
      throw new Error(`fake API has no handler for route "${request.route}"`);
    }
    const result = await Promise.race([handler(request), rejectOnAbort(init.signal)]);
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  }

  return transport;
}
