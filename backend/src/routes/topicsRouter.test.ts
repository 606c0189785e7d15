import { setPostFlag } from '@tawny/domain/hub';
import { LanguageModelError } from '@tawny/domain/owl';
import { MAX_VALUE_LENGTH } from '@tawny/domain/sync';
import { buildLibraryPacks } from '@tawny/domain/testing';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeLanguageModel, createFakeTopicReply } from '../../../dev/languageModel.fake';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../services/generatePosts';
import { publishContent } from '../services/publishContent';
import { buildContent, createTestAccount, createTestClient, setUpTestDatabase } from '../testing';

const { database } = setUpTestDatabase();
const POST = { title: 'Lava is rock', body: 'It has melted.' };

function buildReply(overrides = {}) {
  return JSON.stringify({ isSuitable: true, subjectId: 'physics', posts: [POST], ...overrides });
}

async function createTopicClient(createReply = createFakeTopicReply, dependencies = {}) {
  const languageModel = createFakeLanguageModel(createReply);
  const client = createTestClient({ database, languageModel, ...dependencies });
  const { headers } = await createTestAccount(database);
  const postTopic = (body = {}) =>
    client
      .post('/topics')
      .set(headers)
      .send({ text: 'volcanoes', ...body });
  const postTopics = async (count, body = {}) => {
    const statuses = [];
    for (let index = 0; index < count; index += 1) {
      statuses.push((await postTopic(body)).status);
    }
    return statuses;
  };
  return { client, languageModel, postTopic, postTopics };
}

beforeEach(async () => {
  vi.setSystemTime('2027-03-10T22:00:00Z');
  await publishContent(database, buildContent({ packs: buildLibraryPacks() }));
});

afterEach(() => vi.useRealTimers());

describe('POST /topics', () => {
  it('acceptance check 8: returns posts that are marked as generated', async () => {
    const { postTopic } = await createTopicClient(() => buildReply());

    const { body } = await postTopic();

    expect(body.posts).toMatchObject([
      { ...POST, aiGenerated: true, topics: ['physics', 'requested'] },
    ]);
  });

  it('acceptance check 8: answers the sixth request of a day with 429', async () => {
    const { postTopics } = await createTopicClient();

    expect(await postTopics(6)).toEqual([200, 200, 200, 200, 200, 429]);
  });

  it.each([
    [undefined, 2],
    ['America/New_York', 7],
    ['GMT+09:00', 17],
  ])('sets Retry-After to the next midnight in timeZone %s', async (timeZone, hourCount) => {
    const { postTopic, postTopics } = await createTopicClient();
    await postTopics(5, { timeZone });

    const { headers } = await postTopic({ timeZone });

    expect(Number(headers['retry-after'])).toBe(hourCount * 3600);
  });

  it('answers 429 once other accounts have reached topicDailyLimit', async () => {
    const firstClient = await createTopicClient(createFakeTopicReply, { topicDailyLimit: 2 });
    const secondClient = await createTopicClient(createFakeTopicReply, { topicDailyLimit: 2 });
    await firstClient.postTopics(2);

    expect(await secondClient.postTopics(1)).toEqual([429]);
  });

  it('does not count requests beyond an account quota towards topicDailyLimit', async () => {
    const firstClient = await createTopicClient(createFakeTopicReply, { topicDailyLimit: 6 });
    const secondClient = await createTopicClient(createFakeTopicReply, { topicDailyLimit: 6 });
    await firstClient.postTopics(7);

    expect(await secondClient.postTopics(1)).toEqual([200]);
  });

  it('limits a post to a length that fits one sync record', async () => {
    // JSON writes a control character as six characters, its longest escape.
    const post = {
      title: '\u0001'.repeat(MAX_TITLE_LENGTH),
      body: '\u0001'.repeat(MAX_BODY_LENGTH),
    };
    const { postTopic } = await createTopicClient(() => buildReply({ posts: [post] }));
    const [generatedPost] = (await postTopic()).body.posts;

    const { postInteraction } = setPostFlag(
      { postInteraction: {} },
      generatedPost,
      { saved: true },
      new Date(),
    );

    expect(JSON.stringify(postInteraction[generatedPost.id]).length).toBeLessThan(MAX_VALUE_LENGTH);
  });

  it.each(['constructor', 'owl+09', '+99:99'])('answers timeZone %s with 400', async (timeZone) => {
    const { postTopic } = await createTopicClient();

    expect((await postTopic({ timeZone })).status).toBe(400);
  });

  it('dates the posts in timeZone', async () => {
    const { postTopic } = await createTopicClient();

    const { body } = await postTopic({ timeZone: 'Asia/Tokyo' });

    expect(body.posts[0].publishedAt).toBe('2027-03-11');
  });

  it('accepts exactly 5 of 12 concurrent requests', async () => {
    const { postTopic } = await createTopicClient();

    const responses = await Promise.all(Array.from({ length: 12 }, () => postTopic()));

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(200),
      ...Array(7).fill(429),
    ]);
  });

  it('counts each uid separately', async () => {
    await (await createTopicClient()).postTopics(5);
    const { postTopic } = await createTopicClient();

    expect((await postTopic()).status).toBe(200);
  });

  it('does not count a failed request', async () => {
    const createReply = vi
      .fn(createFakeTopicReply)
      .mockRejectedValueOnce(new LanguageModelError('timeout', 'fake'));
    const { postTopics } = await createTopicClient(createReply);

    expect(await postTopics(6)).toEqual([503, 200, 200, 200, 200, 200]);
  });

  it('limits the model calls of requests that are not counted', async () => {
    const { postTopics } = await createTopicClient(() => buildReply({ isSuitable: false }));

    expect((await postTopics(31)).slice(-2)).toEqual([422, 429]);
  });

  it.each([
    ['isSuitable false', () => '{"isSuitable":false}'],
    ['a refusal', () => Promise.reject(new LanguageModelError('refused', 'fake'))],
  ])('answers unsuitable_topic when the model returns %s', async (_name, createReply) => {
    const { postTopic } = await createTopicClient(createReply);

    expect((await postTopic()).body.error.code).toBe('unsuitable_topic');
  });

  it.each([
    ['prose', 'Here are your posts!'],
    ['no posts', buildReply({ posts: [] })],
    ['a blank title', buildReply({ posts: [{ ...POST, title: ' ' }] })],
    ['an oversized body', buildReply({ posts: [{ ...POST, body: 'a'.repeat(701) }] })],
    ['a link', buildReply({ posts: [{ ...POST, body: 'See https://example.com' }] })],
  ])('answers 503 when the model returns %s', async (_name, replyText) => {
    const { postTopic } = await createTopicClient(() => replyText);

    expect((await postTopic()).status).toBe(503);
  });

  it('accepts JSON inside a code fence', async () => {
    const { postTopic } = await createTopicClient(() => `\`\`\`json\n${buildReply()}\n\`\`\``);

    expect((await postTopic()).body.posts).toMatchObject([POST]);
  });

  it('passes the normalised text to the model as a JSON value', async () => {
    const { postTopic, languageModel } = await createTopicClient();

    await postTopic({ text: '  the "Ring\n of Fire" ' });

    expect(JSON.parse(languageModel.requests[0].messages[1].content)).toEqual({
      topic: 'the "Ring of Fire"',
    });
  });

  it.each([
    { text: ' ab ' },
    { text: 'a'.repeat(61) },
    { text: '???' },
    { text: 7 },
    { timeZone: 'Mars/Olympus' },
  ])('answers 400 for %j', async (body) => {
    const { postTopic } = await createTopicClient();

    expect((await postTopic(body)).status).toBe(400);
  });

  it('answers 401 to a guest', async () => {
    const { client } = await createTopicClient();

    expect((await client.post('/topics').send({ text: 'volcanoes' })).status).toBe(401);
  });
});
