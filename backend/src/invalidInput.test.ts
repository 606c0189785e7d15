import { buildLibraryPacks } from '@tawny/domain/testing';
import { beforeEach, describe, expect, it } from 'vitest';

import { MAX_BODY_BYTE_COUNT } from './middleware/jsonBodyParser';
import { publishContent } from './services/publishContent';
import {
  buildContent,
  createTestAccount,
  createTestClient,
  setUpTestDatabase,
  setUpTestMailbox,
} from './testing';
import { listBodyMutations } from './testing/listBodyMutations';
import { createFakeLanguageModel } from '../../dev/languageModel.fake';

const { database } = setUpTestDatabase();
const { mailer } = await setUpTestMailbox();
const client = createTestClient({
  database,
  mailer,
  languageModel: createFakeLanguageModel(),
  codeRunner: { runProgram: async () => ({ stdout: '', stderr: '', timedOut: false }) },
});

const QUESTION = { context: 'lesson', messages: [{ role: 'user', text: 'Why?' }] };
const REFRESH_TOKEN = '3f0c1f0e-8a52-4c0b-9d55-0c6f3a1b2c4d.secret';
const STATS = { type: 'stats', key: 'totals', value: { updatedAt: 1, xp: 1, feathers: 1 } };
const NOTE = { type: 'note', key: 'first', value: { updatedAt: 1, text: 'owl' } };

const WELL_FORMED_REQUESTS = [
  ['post', '/auth/request-code', { email: 'owl@example.com' }],
  ['post', '/auth/verify', { email: 'owl@example.com', code: '123456' }],
  ['post', '/auth/refresh', { refreshToken: REFRESH_TOKEN }],
  ['post', '/auth/sign-out', { refreshToken: REFRESH_TOKEN }],
  ['put', '/sync', { records: [STATS] }],
  ['put', '/sync', { records: [NOTE] }],
  ['post', '/owl', { ...QUESTION, context: 'free' }],
  ['post', '/owl', { lessonId: 'leaves', stepId: 'gap-task', ...QUESTION }],
  ['post', '/owl', { templateId: 'unknown', seed: 1, ...QUESTION }],
  ['post', '/owl', { sourceCode: 'print(1)', isChecked: false, ...QUESTION }],
  ['post', '/topics', { text: 'volcanoes', timeZone: '+09:00' }],
  ['post', '/run', { language: 'python', source: 'print(1)', stdin: '' }],
];

let account;

beforeEach(async () => {
  await publishContent(database, buildContent({ packs: buildLibraryPacks() }));
  account = await createTestAccount(database);
});

function sendRequest(method, path, body) {
  return client[method](path).set(account.headers).type('json').send(body);
}

describe('a body with one unusual value', () => {
  it.each(WELL_FORMED_REQUESTS)(
    'causes no server error in %s %s %j',
    async (method, path, body) => {
      const failedBodies = [];

      for (const mutatedBody of listBodyMutations(body)) {
        // A 429 would end the request before it reaches the code under test.
        await database.query('DELETE FROM rate_limits; DELETE FROM topic_requests');
        if ((await sendRequest(method, path, mutatedBody)).serverError) {
          failedBodies.push(mutatedBody);
        }
      }

      expect(failedBodies).toEqual([]);
    },
  );
});

describe.each([
  ['get', '/health'],
  ['get', '/content/manifest'],
  ['get', '/content/packs/catalogue'],
  ['get', '/weather/live'],
  ['post', '/auth/request-code'],
  ['post', '/auth/verify'],
  ['post', '/auth/refresh'],
  ['post', '/auth/sign-out'],
  ['delete', '/account'],
  ['get', '/sync'],
  ['put', '/sync'],
  ['post', '/owl'],
  ['post', '/topics'],
  ['post', '/run'],
])('%s %s', (method, path) => {
  it.each([
    ['malformed', 400, '{"text":'],
    ['deeply nested', 400, '['.repeat(100_000) + ']'.repeat(100_000)],
    ['oversized', 413, JSON.stringify(['a'.repeat(MAX_BODY_BYTE_COUNT)])],
  ])('answers a body that is %s with %i', async (_description, expectedStatus, body) => {
    expect((await sendRequest(method, path, body)).status).toBe(expectedStatus);
  });
});

describe('an invalid URL', () => {
  it.each([
    ['/%', 404],
    ['/content/packs/%', 400],
    ['/content/packs/%00', 400],
    ['/content/packs/%ED%A0%80', 400],
    ['/content/packs/__proto__', 400],
    ['/content/packs/constructor', 404],
    ['/sync?since=%', 400],
    ['/sync?since=%00', 400],
    ['/sync?since=1%0A', 400],
    ['/sync?since=1&since=2', 400],
    ['/sync?since=9223372036854775808', 400],
  ])('%s is answered with %i', async (path, expectedStatus) => {
    expect((await sendRequest('get', path)).status).toBe(expectedStatus);
  });
});

describe('an unusual but valid record', () => {
  it.each([
    { type: 'constructor' },
    { key: 'constructor' },
    { key: '"\\,{NULL}\'' },
    { value: { updatedAt: 1, text: 'NUL \u0000, lone surrogate \ud800' } },
    { value: { updatedAt: 1, constructor: { name: 'owl' }, toJSON: 1 } },
  ])('with %j is returned unchanged after two uploads', async (fields) => {
    const records = [{ ...NOTE, ...fields }];
    await sendRequest('put', '/sync', { records });
    await sendRequest('put', '/sync', { records }).expect(200);

    const { body } = await sendRequest('get', '/sync');

    expect(JSON.stringify(body.records)).toBe(JSON.stringify(records));
  });
});
