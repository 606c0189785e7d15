import { buildLessonRecord, buildStatsRecord } from '@tawny/domain/testing';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';

import { createTestAccount, setUpTestDatabase, setUpTestMailbox, spawnServer } from './testing';

const UPLOAD_TIMEOUT_MS = 30_000;
const EMAIL = 'ada@example.com';

const { database, databaseUrl, startOutage } = setUpTestDatabase();
const { smtpUrl, readLastCode } = await setUpTestMailbox();

async function startApi() {
  const server = spawnServer({ DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl });
  return { ...server, client: supertest(`http://localhost:${await server.waitForPort()}`) };
}

async function pullKeys({ client }, headers, since = '') {
  const { body } = await client.get('/sync').set(headers).query({ since }).expect(200);
  const rest = body.hasMore
    ? await pullKeys({ client }, headers, body.cursor)
    : { keys: [], cursor: body.cursor };
  return { keys: [...body.records.map(({ key }) => key), ...rest.keys], cursor: rest.cursor };
}

/** Uploads new records on several connections, each until its first failure. */
async function startUploads({ client }, headers) {
  const acknowledgedKeys = [];
  let uploadCount = 0;
  async function uploadUntilFailure() {
    uploadCount += 1;
    const key = `lesson-${uploadCount}`;
    await client
      .put('/sync')
      .set(headers)
      .send({ records: [buildLessonRecord(key)] })
      .expect(200);
    acknowledgedKeys.push(key);
    return uploadUntilFailure();
  }
  const uploads = Promise.allSettled(Array.from({ length: 4 }, uploadUntilFailure));
  await vi.waitUntil(() => acknowledgedKeys.length >= 20, UPLOAD_TIMEOUT_MS);
  return { waitForAcknowledgedKeys: () => uploads.then(() => acknowledgedKeys) };
}

describe('two API processes on one database', () => {
  it('share the rate limit of an email', async () => {
    const [first, second] = await Promise.all([startApi(), startApi()]);

    const responses = await Promise.all(
      [first, second, first, second, first, second].map(({ client }) =>
        client.post('/auth/request-code').send({ email: EMAIL }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
  });

  it('accept each other’s codes and tokens', async () => {
    const [first, second] = await Promise.all([startApi(), startApi()]);
    await first.client.post('/auth/request-code').send({ email: EMAIL });

    const { body } = await second.client
      .post('/auth/verify')
      .send({ email: EMAIL, code: readLastCode() });

    await first.client.get('/sync').auth(body.accessToken, { type: 'bearer' }).expect(200);
  });

  it('give an incremental reader every record of concurrent uploads', async () => {
    const apis = await Promise.all([startApi(), startApi()]);
    const { headers } = await createTestAccount(database);
    const keys = Array.from({ length: 60 }, (_, index) => `lesson-${index}`);
    const pulled = { keys: [], cursor: '' };
    async function pullNewKeys() {
      const page = await pullKeys(apis[0], headers, pulled.cursor);
      Object.assign(pulled, { keys: [...pulled.keys, ...page.keys], cursor: page.cursor });
    }

    for (let index = 0; index < keys.length; index += apis.length) {
      const uploads = apis.map(({ client }, offset) =>
        client
          .put('/sync')
          .set(headers)
          .send({ records: [buildLessonRecord(keys[index + offset])] }),
      );
      await Promise.race(uploads).then(pullNewKeys);
      await Promise.all(uploads);
    }
    await pullNewKeys();

    expect(pulled.keys.sort()).toEqual(keys.sort());
  });

  it('keep the maximum xp and feathers of concurrent uploads', async () => {
    const apis = await Promise.all([startApi(), startApi()]);
    const { headers } = await createTestAccount(database);

    await Promise.all(
      Array.from({ length: 21 }, (_, index) =>
        apis[index % 2].client
          .put('/sync')
          .set(headers)
          .send({ records: [buildStatsRecord(index, 20 - index)] }),
      ),
    );

    const { body } = await apis[0].client.get('/sync').set(headers);
    expect(body.records).toEqual([buildStatsRecord(20, 20)]);
  });
});

describe('acknowledged records', () => {
  it('survive killing the API during sync', async () => {
    const api = await startApi();
    const { headers } = await createTestAccount(database);
    const { waitForAcknowledgedKeys } = await startUploads(api, headers);

    api.sendSignal('SIGKILL');

    const acknowledgedKeys = await waitForAcknowledgedKeys();
    expect((await pullKeys(await startApi(), headers)).keys).toEqual(
      expect.arrayContaining(acknowledgedKeys),
    );
  });

  it('are served by the same process after a PostgreSQL outage during sync', async () => {
    const api = await startApi();
    const { headers } = await createTestAccount(database);
    const { waitForAcknowledgedKeys } = await startUploads(api, headers);

    const { endOutage } = await startOutage();
    const acknowledgedKeys = await waitForAcknowledgedKeys();
    await endOutage();

    expect((await pullKeys(api, headers)).keys).toEqual(expect.arrayContaining(acknowledgedKeys));
  });
});
