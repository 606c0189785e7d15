import { describe, expect, it } from 'vitest';

import { publishContent } from '../services/publishContent';
import { buildContent, createTestClient, setUpTestDatabase } from '../testing';

const { database } = setUpTestDatabase();
const client = createTestClient({ database });

describe('GET /content/manifest', () => {
  it('returns the published manifest', async () => {
    const content = buildContent();
    await publishContent(database, content);

    const response = await client.get('/content/manifest');

    expect(response.body).toEqual(content.manifest);
  });

  it('answers 404 before any content is published', async () => {
    const response = await client.get('/content/manifest');

    expect(response.status).toBe(404);
  });
});

describe('GET /content/packs/{id}', () => {
  it('returns the exact JSON that was published', async () => {
    await publishContent(database, buildContent({ packs: { owls: { title: 'año 🦉', id: 1 } } }));

    const response = await client.get('/content/packs/owls');

    expect(response.type).toBe('application/json');
    expect(response.text).toBe('{"title":"año 🦉","id":1}');
  });

  it('compresses a large pack', async () => {
    await publishContent(database, buildContent({ packs: { owls: ['owl'.repeat(10_000)] } }));

    const response = await client.get('/content/packs/owls').set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  it('sends an uncompressed pack to a client that does not accept gzip', async () => {
    await publishContent(database, buildContent({ packs: { owls: ['owl'] } }));

    const response = await client.get('/content/packs/owls').set('Accept-Encoding', 'identity');

    expect(response.headers['content-encoding']).toBeUndefined();
    expect(response.text).toBe('["owl"]');
  });

  it('tells caches that the response depends on Accept-Encoding', async () => {
    await publishContent(database, buildContent());

    const response = await client.get('/content/packs/catalogue');

    expect(response.headers.vary).toContain('Accept-Encoding');
  });

  it('answers 404 for an unknown id', async () => {
    const response = await client.get('/content/packs/unknown');

    expect(response.status).toBe(404);
    expect(response.body.error.message).toBe('No pack has id "unknown"');
  });

  it.each(['..%2Fmanifest', 'a%00b', "a'--", '%E0%A4%A', 'a'.repeat(97)])(
    'answers 400 for the malformed id %s',
    async (id) => {
      const response = await client.get(`/content/packs/${id}`);

      expect(response.status).toBe(400);
      expect(response.body.error.code).toBe('invalid_request');
    },
  );
});

describe.each(['/content/manifest', '/content/packs/catalogue'])('a conditional GET %s', (path) => {
  it('answers 304 while the content is unchanged', async () => {
    await publishContent(database, buildContent());
    const { etag } = (await client.get(path)).headers;

    const response = await client.get(path).set('If-None-Match', etag);

    expect(response.status).toBe(304);
  });

  it('answers 200 after new content is published', async () => {
    await publishContent(database, buildContent());
    const { etag } = (await client.get(path)).headers;
    await publishContent(database, buildContent({ contentVersion: 2, packs: { catalogue: [2] } }));

    const response = await client.get(path).set('If-None-Match', etag);

    expect(response.status).toBe(200);
  });
});
