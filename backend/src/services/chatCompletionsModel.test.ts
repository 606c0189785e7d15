import { once } from 'node:events';

import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createChatCompletionsModel } from './chatCompletionsModel';

const REQUEST = { messages: [{ role: 'user', content: 'A private question' }], maxTokenCount: 50 };

async function startModelServer(sendResponse, options = {}) {
  const requests = [];
  const server = express()
    .post('/v1/chat/completions', express.json(), (request, response) => {
      requests.push(request);
      sendResponse(response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const model = createChatCompletionsModel({
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
    modelName: 'tutor',
    tokenLimitField: 'max_tokens',
    timeoutMs: 20_000,
    ...options,
  });
  return { model, requests };
}

function sendCompletion(message, finishReason = 'stop') {
  return (response) => response.json({ choices: [{ message, finish_reason: finishReason }] });
}

function sendError(status) {
  return (response) => response.status(status).json({ error: { message: 'A private question' } });
}

const sendGreeting = sendCompletion({ content: 'Hello' });

describe('createChatCompletionsModel', () => {
  it.each(['max_tokens', 'max_completion_tokens'])(
    'sends the prompt with %s',
    async (tokenLimitField) => {
      const { model, requests } = await startModelServer(sendGreeting, { tokenLimitField });

      await model.generateText(REQUEST);

      expect(requests[0].body).toEqual({
        model: 'tutor',
        messages: REQUEST.messages,
        [tokenLimitField]: 50,
      });
    },
  );

  it.each([
    ['secret', 'Bearer secret'],
    [undefined, undefined],
  ])('sends apiKey %s as the header %s', async (apiKey, expected) => {
    const { model, requests } = await startModelServer(sendGreeting, { apiKey });

    await model.generateText(REQUEST);

    expect(requests[0].headers.authorization).toBe(expected);
  });

  it('requests JSON in the nested json_schema form', async () => {
    const { model, requests } = await startModelServer(sendGreeting);
    const jsonSchema = { name: 'posts', schema: { type: 'object' } };

    await model.generateText({ ...REQUEST, jsonSchema });

    expect(requests[0].body.response_format).toEqual({
      type: 'json_schema',
      json_schema: jsonSchema,
    });
  });

  it.each([
    { content: ' Hello\n' },
    { content: 'Hello', reasoning_content: 'It is 12.' },
    { content: '<think>It is\n12.</think>\nHello' },
    { content: 'It is 12.</think>Hello' },
  ])('returns only the answer of %j', async (message) => {
    const { model } = await startModelServer(sendCompletion(message));

    expect(await model.generateText(REQUEST)).toBe('Hello');
  });

  it.each([
    ['blank content', 'invalid_reply', sendCompletion({ content: ' ' })],
    ['null content', 'invalid_reply', sendCompletion({ content: null })],
    ['truncated content', 'invalid_reply', sendCompletion({ content: 'Hel' }, 'length')],
    ['no choices', 'invalid_reply', (response) => response.json({ choices: [] })],
    ['an empty body', 'invalid_reply', (response) => response.type('json').end()],
    ['malformed JSON', 'invalid_reply', (response) => response.type('json').send('{"choices":')],
    ['an HTML page', 'invalid_reply', (response) => response.send('<h1>Hello</h1>')],
    ['a refusal', 'refused', sendCompletion({ content: null, refusal: 'No.' })],
    ['filtered content', 'refused', sendCompletion({ content: 'Hel' }, 'content_filter')],
    ['status 429', 'unavailable', sendError(429)],
    ['status 500', 'unavailable', sendError(500)],
    ['a dropped connection', 'unavailable', (response) => response.destroy()],
  ])('rejects %s as %s', async (_, reason, sendResponse) => {
    const { model } = await startModelServer(sendResponse);

    await expect(model.generateText(REQUEST)).rejects.toMatchObject({ reason });
  });

  it.each([
    ['headers', () => {}],
    ['body', (response) => response.type('json').write('{')],
  ])('times out while waiting for the %s', async (_, sendResponse) => {
    const { model } = await startModelServer(sendResponse, { timeoutMs: 300 });

    await expect(model.generateText(REQUEST)).rejects.toMatchObject({ reason: 'timeout' });
  });

  it('stops waiting when the caller aborts', async () => {
    const controller = new AbortController();
    const { model } = await startModelServer(() => controller.abort());

    await expect(
      model.generateText({ ...REQUEST, signal: controller.signal }),
    ).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('does not retry', async () => {
    const { model, requests } = await startModelServer(sendError(500));

    await model.generateText(REQUEST).catch(() => {});

    expect(requests).toHaveLength(1);
  });

  it('omits the server’s message from its error', async () => {
    const { model } = await startModelServer(sendError(400));

    await expect(model.generateText(REQUEST)).rejects.toThrow(
      /^The model server answered with status 400$/,
    );
  });
});
