import { owlRequestSchema } from '@tawny/domain/api';

import { createOwlRequest } from './owlTarget';

const QUESTION = { role: 'user', text: 'Help' };

describe('createOwlRequest', () => {
  it('sends the instructions and code of an exercise without its solution', () => {
    const target = { body: 'Print 2.', exercise: { sourceCode: 'print()', solution: 'print(2)' } };

    expect(createOwlRequest([QUESTION], target)).toEqual({
      context: 'lesson',
      sourceCode: 'print()',
      messages: [{ role: 'user', text: 'My exercise: Print 2.' }, QUESTION],
    });
  });

  it('shortens a long chat and long code to the limits of the API', () => {
    const text = 'a'.repeat(5000);
    const messages = [...Array(30).fill({ role: 'assistant', text }), QUESTION];

    const request = createOwlRequest(messages, { body: text, exercise: { sourceCode: text } });

    expect(owlRequestSchema.safeParse(request).error).toBeUndefined();
  });
});
