import { runnerMessageSchema } from '@tawny/domain/studio';

import { decodeMessage } from './pageProtocol';

describe('decodeMessage', () => {
  it.each([
    ['secret{"type":"ready"}', { type: 'ready' }],
    ['{"type":"ready"}', undefined],
    ['public{"type":"ready"}', undefined],
    ['secret{"type":"unknown"}', undefined],
  ])('decodes %s with the nonce "secret" as %j', (text, expected) => {
    expect(decodeMessage(text, 'secret', runnerMessageSchema)).toEqual(expected);
  });
});
