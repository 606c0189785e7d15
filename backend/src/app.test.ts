import { errorResponseSchema } from '@tawny/domain/api';
import { describe, expect, it } from 'vitest';

import { createRecordingLogger, createTestClient, setUpTestDatabase } from './testing';

const { database } = setUpTestDatabase();
const client = createTestClient({ database, corsOrigins: ['https://preview.test'] });

const QUERY_ERROR = Object.assign(new Error('duplicate key'), { detail: 'learner@mail.test' });
const failingDatabase = { ...database, query: () => Promise.reject(QUERY_ERROR) };

describe('error responses', () => {
  it('answers an unknown route with 404 in the shared format', async () => {
    const response = await client.get('/unknown');

    expect(response.status).toBe(404);
    expect(errorResponseSchema.parse(response.body).error.code).toBe('not_found');
  });

  it('hides the cause of an unexpected error from the client', async () => {
    const response = await createTestClient({ database: failingDatabase }).get('/health');

    expect(response.status).toBe(500);
    expect(response.body).toEqual({
      error: { code: 'internal_error', message: 'Internal server error' },
    });
  });
});

describe('response headers', () => {
  it('disables content type sniffing', async () => {
    const response = await client.get('/health');

    expect(response.headers['x-content-type-options']).toBe('nosniff');
  });

  it.each([
    ['https://preview.test', 'https://preview.test'],
    ['https://other.test', undefined],
  ])('answers origin %s with Access-Control-Allow-Origin %s', async (origin, expected) => {
    const response = await client.get('/health').set('Origin', origin);

    expect(response.headers['access-control-allow-origin']).toBe(expected);
  });
});

describe('the request log', () => {
  it('holds no body, query string, token or IP address', async () => {
    const { logger, entries } = createRecordingLogger();

    await createTestClient({ database, logger })
      .post('/content/manifest?since=private')
      .set({ Authorization: 'Bearer private', 'X-Forwarded-For': '203.0.113.7' })
      .send({ question: 'private' });

    expect(entries).toEqual([
      {
        level: logger.levels.values.info,
        time: expect.any(Number),
        pid: process.pid,
        hostname: expect.any(String),
        req: { method: 'POST', path: '/content/manifest' },
        res: { statusCode: 404 },
        responseTime: expect.any(Number),
        msg: 'request completed',
      },
    ]);
  });

  it('does not quote a malformed body', async () => {
    const { logger, entries } = createRecordingLogger();

    await createTestClient({ database, logger }).post('/health').type('json').send('private');

    expect(entries).toMatchObject([{ res: { statusCode: 400 } }]);
    expect(JSON.stringify(entries)).not.toContain('private');
  });

  it('holds an unexpected error without the data attached to it', async () => {
    const { logger, entries } = createRecordingLogger();

    await createTestClient({ database: failingDatabase, logger }).get('/health');

    expect(entries[0].err).toEqual({
      type: 'Error',
      message: 'duplicate key',
      stack: QUERY_ERROR.stack,
    });
  });
});
