import { describe, expect, it } from 'vitest';

import { caseBuilder } from './caseBuilder';
import { buildSceneSource } from '../../testing/runBuilder';

const buildClue = (name, x) => ({ name, x, y: 100, text: 'A clue.' });

const CASE = {
  title: 'The open door',
  order: 1,
  lesson: 'lesson-1',
  brief: 'Who opened it?',
  alt: 'A door',
  picture: { background: ['#000000', '#FFFFFF'], svg: '<icon name="door"/>' },
  clues: [buildClue('Door', 50), buildClue('Mat', 150), buildClue('Key', 250)],
  verdict: { prompt: 'Who?', answer: 'The wind', wrong: { 'The cat': 'It was asleep.' } },
  proof: { prompt: 'Why?', clue: 'Mat', hint: 'Look down.' },
  explanation: 'Leaves blew in.',
};

const buildCase = (overrides) =>
  buildSceneSource(caseBuilder, { ...CASE, ...overrides }, 'open-door.yaml');

describe('caseBuilder', () => {
  it('lists a new file in the index', async () => {
    const { packs } = await buildCase({});

    expect(packs[0].cases).toMatchObject([{ id: 'open-door', title: 'The open door' }]);
  });

  it.each([
    ['the name of one of the clues', { proof: { ...CASE.proof, clue: 'Window' } }],
    ['at least 54 from "Key"', { clues: [...CASE.clues, buildClue('Lock', 260)] }],
    ['duplicate name "Key"', { clues: [...CASE.clues, buildClue('Key', 350)] }],
    ['differ from the answer', { verdict: { ...CASE.verdict, wrong: { 'The wind': 'No.' } } }],
    ['no lesson has the id "missing"', { lesson: 'missing' }],
  ])('reports a problem that mentions %s', async (expectedMessage, overrides) => {
    const { messages } = await buildCase(overrides);

    expect(messages).toEqual([expect.stringContaining(expectedMessage)]);
  });
});
