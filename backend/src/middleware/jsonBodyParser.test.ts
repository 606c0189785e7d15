import { gzipSync } from 'node:zlib';

import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { handleError } from './errorHandlers';
import { createJsonBodyParser, MAX_BODY_BYTE_COUNT, MAX_BODY_DEPTH } from './jsonBodyParser';

const echoApp = express()
  .use(createJsonBodyParser())
  .post('/', (request, response) => response.json(request.body))
  .use(handleError);

function postBody(body, headers = {}) {
  const request = supertest(echoApp).post('/').type('json').set(headers);
  return request.serialize((rawBody) => rawBody).send(body);
}

function buildNestedJson(depth) {
  return '['.repeat(depth) + ']'.repeat(depth);
}

function buildJsonOfSize(byteCount) {
  return `["${'a'.repeat(byteCount - '[""]'.length)}"]`;
}

describe('createJsonBodyParser', () => {
  it.each([
    ['non-ASCII text', '{"text":"π ≈ 3.14 🦉"}'],
    ['the maximum size', buildJsonOfSize(MAX_BODY_BYTE_COUNT)],
    ['the maximum depth', buildNestedJson(MAX_BODY_DEPTH)],
    ['nested brackets inside a string', `["${buildNestedJson(100)}"]`],
  ])('accepts a body with %s', async (_description, body) => {
    const response = await postBody(body);

    expect(response.text).toBe(body);
  });

  it.each([
    ['truncated JSON', '{"text":', {}],
    ['a bare null', 'null', {}],
    ['corrupt gzip data', '{}', { 'Content-Encoding': 'gzip' }],
    ['one nesting level too many', buildNestedJson(MAX_BODY_DEPTH + 1), {}],
    ['200,000 nesting levels', buildNestedJson(200_000), {}],
  ])('answers %s with 400', async (_description, body, headers) => {
    const response = await postBody(body, headers);

    expect(response.status).toBe(400);
    expect(response.body.error.code).toBe('invalid_request');
  });

  it.each([
    ['identity', buildJsonOfSize(MAX_BODY_BYTE_COUNT + 1)],
    ['gzip', gzipSync(buildJsonOfSize(MAX_BODY_BYTE_COUNT + 1))],
  ])('answers an oversized body in %s encoding with 413', async (encoding, body) => {
    const response = await postBody(body, { 'Content-Encoding': encoding });

    expect(response.status).toBe(413);
    expect(response.body.error.code).toBe('payload_too_large');
  });

  it.each([{ 'Content-Type': 'application/json; charset=latin1' }, { 'Content-Encoding': 'lzma' }])(
    'answers %j with 415',
    async (headers) => {
      const response = await postBody('{}', headers);

      expect(response.status).toBe(415);
      expect(response.body.error.code).toBe('unsupported_media_type');
    },
  );
});
