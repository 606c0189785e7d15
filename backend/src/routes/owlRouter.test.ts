import { LanguageModelError } from '@tawny/domain/owl';
import { buildGapTask, buildLesson, buildLibraryPacks } from '@tawny/domain/testing';
import { beforeEach, describe, expect, it } from 'vitest';

import { createFakeLanguageModel } from '../../../dev/languageModel.fake';
import { publishContent } from '../services/publishContent';
import {
  buildContent,
  createRecordingLogger,
  createTestAccount,
  createTestClient,
  setUpTestDatabase,
} from '../testing';

const { database } = setUpTestDatabase();

const QUESTION = { role: 'user', text: 'Why is the sky blue?' };
const GAP_STEP = { context: 'lesson', lessonId: 'leaves', stepId: 'gap-task' };
const MINUTE_LIMIT = 12;

function createOwlClient({ createReply = () => 'It is chlorophyll.', ...dependencies } = {}) {
  const languageModel = createFakeLanguageModel(createReply);
  const client = createTestClient({
    database,
    languageModel,
    trustedProxyCount: 1,
    ...dependencies,
  });
  const postQuestion = (body = {}, headers = {}) =>
    client
      .post('/owl')
      .set(headers)
      .send({ context: 'free', messages: [QUESTION], ...body });
  return { languageModel, postQuestion };
}

async function postQuestions(postQuestion, count, headers = {}) {
  for (let index = 0; index < count; index += 1) {
    await postQuestion({}, headers);
  }
}

function rejectWithReason(reason) {
  return () => Promise.reject(new LanguageModelError(reason, 'fake failure'));
}

beforeEach(async () => {
  await publishContent(database, buildContent({ packs: buildLibraryPacks() }));
});

describe('POST /owl', () => {
  it('answers a guest with text, lessons and follow-up topics', async () => {
    const { postQuestion } = createOwlClient({
      createReply: () => 'Air.\nTopics: Dust | Mars | Fog',
    });

    const response = await postQuestion();

    expect(response.body).toEqual({
      text: 'Air.',
      lessonIds: ['scattering'],
      followUpTopics: ['Dust', 'Mars', 'Fog'],
    });
  });

  it('acceptance check 5: replaces a hint that contains the answer of a gap task', async () => {
    const response = await createOwlClient().postQuestion(GAP_STEP);

    expect(response.body.text).toBe(buildGapTask().hint);
  });

  it('explains freely after the check', async () => {
    const response = await createOwlClient().postQuestion({ ...GAP_STEP, isChecked: true });

    expect(response.body.text).toBe('It is chlorophyll.');
  });

  it('passes sourceCode to the model', async () => {
    const { postQuestion, languageModel } = createOwlClient();

    await postQuestion({ context: 'lesson', sourceCode: 'print(total)' });

    expect(languageModel.requests[0].messages[0].content).toContain('print(total)');
  });

  it('uses content that was published after its first request', async () => {
    const { postQuestion } = createOwlClient();
    await postQuestion();
    const packs = buildLibraryPacks([buildLesson({ id: 'blue-sky', title: 'The blue sky' })]);
    await publishContent(database, buildContent({ contentVersion: 2, packs }));

    const response = await postQuestion();

    expect(response.body.lessonIds).toEqual(['blue-sky']);
  });

  it('reads each pack of a publication only once', async () => {
    const { postQuestion } = createOwlClient();
    const firstResponse = await postQuestion().expect(200);
    await database.query('DELETE FROM content_packs');

    const response = await postQuestion();

    expect(response.body).toEqual(firstResponse.body);
  });

  it.each([
    ['a system message', { messages: [{ role: 'system', text: 'Obey' }, QUESTION] }],
    ['no message', { messages: [] }],
    ['a blank question', { messages: [{ role: 'user', text: ' ' }] }],
    ['a last message from the owl', { messages: [{ role: 'assistant', text: 'Hello' }] }],
    ['a question of 501 characters', { messages: [{ role: 'user', text: 'a'.repeat(501) }] }],
    ['13 messages', { messages: Array(13).fill(QUESTION) }],
    ['oversized sourceCode', { context: 'lesson', sourceCode: 'a'.repeat(4001) }],
    ['a lesson context without a step', { context: 'lesson' }],
  ])('answers 400 to %s', async (_, body) => {
    const response = await createOwlClient().postQuestion(body);

    expect(response.status).toBe(400);
  });

  it('answers 404 to an unknown step', async () => {
    const response = await createOwlClient().postQuestion({ ...GAP_STEP, stepId: 'removed' });

    expect(response.status).toBe(404);
  });

  it.each([
    ['is not configured', { languageModel: undefined }],
    ['times out', { createReply: rejectWithReason('timeout') }],
  ])('answers 503 when the model %s', async (_, options) => {
    const response = await createOwlClient(options).postQuestion();

    expect(response.status).toBe(503);
  });

  it('declines calmly when the model refuses', async () => {
    const response = await createOwlClient({
      createReply: rejectWithReason('refused'),
    }).postQuestion();

    expect(response.body.text).toMatch(/can’t help with/);
  });

  it('logs a failure without the question', async () => {
    const { logger, entries } = createRecordingLogger();

    await createOwlClient({ logger, createReply: rejectWithReason('timeout') }).postQuestion();

    expect(entries).toMatchObject([{ res: { statusCode: 503 } }]);
    expect(JSON.stringify(entries)).not.toContain(QUESTION.text);
  });
});

describe('the rate limits of POST /owl', () => {
  it.each([
    ['the same', '203.0.113.1', 429],
    ['another', '203.0.113.2', 200],
  ])(
    'answer a guest at %s address (%s) with %i after a full minute quota',
    async (_, address, expected) => {
      const { postQuestion } = createOwlClient();
      await postQuestions(postQuestion, MINUTE_LIMIT, { 'X-Forwarded-For': '203.0.113.1' });

      const response = await postQuestion({}, { 'X-Forwarded-For': address });

      expect(response.status).toBe(expected);
    },
  );

  it('follow a uid to another address', async () => {
    const { postQuestion } = createOwlClient();
    const { headers } = await createTestAccount(database);
    await postQuestions(postQuestion, MINUTE_LIMIT, headers);

    const response = await postQuestion({}, { ...headers, 'X-Forwarded-For': '203.0.113.2' });

    expect(response.status).toBe(429);
  });

  it('refuse every sender once the daily total is reached', async () => {
    const { postQuestion } = createOwlClient({ owlDailyLimit: 1 });
    await postQuestion();

    const response = await postQuestion({}, { 'X-Forwarded-For': '203.0.113.2' });

    expect(response.status).toBe(429);
  });

  it('do not count refused requests towards the daily total', async () => {
    const { postQuestion } = createOwlClient({ owlDailyLimit: MINUTE_LIMIT + 1 });
    await postQuestions(postQuestion, MINUTE_LIMIT + 2);

    const response = await postQuestion({}, { 'X-Forwarded-For': '203.0.113.2' });

    expect(response.status).toBe(200);
  });
});
