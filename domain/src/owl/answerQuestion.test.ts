import { describe, expect, it, vi } from 'vitest';

import { answerQuestion } from './answerQuestion';
import { loadLessonLibrary } from './lessonLibrary';
import { estimateTokenCount } from './tokenBudget';
import { MAX_QUESTION_LENGTH } from '../api';
import {
  buildGapTask,
  buildLesson,
  buildLibraryPacks,
  buildTextStep,
  SEARCHABLE_LESSONS,
} from '../testing';

const TASK = buildGapTask();
const EXERCISE = {
  sourceCode: 'name = "Tawny"',
  solution: 'name = "Tawny"\nprint("Hi", name)',
  hint: 'Use print.',
};

async function runPipeline({
  question = 'Why is the sky blue?',
  history = [],
  modelText = 'Because of air.',
  lessons = SEARCHABLE_LESSONS,
  focus = undefined,
} = {}) {
  const packs = buildLibraryPacks(lessons);
  const library = await loadLessonLibrary(async ({ id }) => packs[id]);
  const generateText = vi.fn().mockResolvedValue(modelText);
  const messages = [...history, { role: 'user', text: question }];
  const reply = await answerQuestion({ generateText }, library, { messages, focus });
  const [request] = generateText.mock.lastCall;
  return { reply, request, systemText: request.messages[0].content };
}

describe('a free question', () => {
  it('is grounded in the retrieved lesson text', async () => {
    const { systemText } = await runPipeline();

    expect(systemText).toContain('Ångström measured the wavelengths.');
  });

  it('links to the retrieved lessons', async () => {
    const { reply } = await runPipeline();

    expect(reply.lessonIds).toEqual(['scattering']);
  });

  it('is answered when no lesson fits', async () => {
    const { reply } = await runPipeline({ question: 'Who was Cleopatra?' });

    expect(reply).toMatchObject({ text: 'Because of air.', lessonIds: [] });
  });

  it('retrieves by the previous question for a follow-up', async () => {
    const history = [
      { role: 'user', text: 'What is gravity?' },
      { role: 'assistant', text: 'A pull.' },
    ];

    const { reply } = await runPipeline({ history, question: 'Why is that?' });

    expect(reply.lessonIds).toEqual(['free-fall']);
  });

  it.each([
    '\nTopics: Rainbows | Clouds | Mars',
    ' Topics: Rainbows | Clouds | Mars.',
    '\r\n\r\n**Related topics:** Rainbows, Clouds, Mars, Dust',
    '\nTopics:\n1. Rainbows\n2. Clouds\n3. Mars',
  ])('separates three follow-up topics from %j', async (ending) => {
    const { reply } = await runPipeline({ modelText: `Because of air.${ending}` });

    expect(reply).toMatchObject({
      text: 'Because of air.',
      followUpTopics: ['Rainbows', 'Clouds', 'Mars'],
    });
  });

  it('falls back to lesson titles as follow-up topics', async () => {
    const { reply } = await runPipeline();

    expect(reply.followUpTopics).toEqual(['Scattering of light']);
  });

  it('fails on a reply without answer text', async () => {
    await expect(runPipeline({ modelText: 'Topics: A | B | C' })).rejects.toMatchObject({
      reason: 'invalid_reply',
    });
  });
});

describe('hint mode', () => {
  it.each(['Look at a leaf.', TASK.prompt, 'Answer: chlorophyll', 'Never reveal the answer'])(
    'has "%s" in the prompt',
    async (expected) => {
      const { systemText } = await runPipeline({ focus: { task: TASK, body: 'Look at a leaf.' } });

      expect(systemText).toContain(expected);
    },
  );

  it.each([
    ['12', 'It comes to twelve.'],
    ['chlorophyll', 'Chlorophylls absorb red light.'],
  ])('replaces a reply that reveals %s with the authored hint', async (answer, modelText) => {
    const { reply } = await runPipeline({ focus: { task: buildGapTask({ answer }) }, modelText });

    expect(reply.text).toBe(TASK.hint);
  });

  it('shows a reply that has a short answer only inside another number', async () => {
    const modelText = 'It was found in 1920.';

    const { reply } = await runPipeline({
      focus: { task: buildGapTask({ answer: '2' }) },
      modelText,
    });

    expect(reply.text).toBe(modelText);
  });

  it('uses a generic hint for a task that has none', async () => {
    const { reply } = await runPipeline({
      focus: { task: buildGapTask({ hint: '' }) },
      modelText: 'Chlorophyll.',
    });

    expect(reply.text).toMatch(/^Read it again slowly/);
  });

  it('returns neither lessons nor topics', async () => {
    const { reply } = await runPipeline({
      focus: { task: TASK },
      modelText: 'Think of colour.\nTopics: Chlorophyll',
    });

    expect(reply).toEqual({ text: 'Think of colour.', lessonIds: [], followUpTopics: [] });
  });

  it('ends with the check', async () => {
    const { reply } = await runPipeline({
      focus: { task: TASK, isChecked: true },
      modelText: 'Chlorophyll.',
    });

    expect(reply.text).toBe('Chlorophyll.');
  });

  it('replaces a reply that quotes a missing line of the solution', async () => {
    const { reply } = await runPipeline({
      focus: { exercise: EXERCISE },
      modelText: "Add `print('Hi',name)`.",
    });

    expect(reply.text).toBe(EXERCISE.hint);
  });

  it('shows a reply that quotes a line that the learner wrote', async () => {
    const modelText = '`name = "Tawny"` is right. How can you show it?';

    const { reply } = await runPipeline({ focus: { exercise: EXERCISE }, modelText });

    expect(reply.text).toBe(modelText);
  });
});

describe.each(['gravity ', '1+2=', '重力', '🦉'])('oversized input made of "%s"', (unit) => {
  const text = unit.repeat(2000);
  const question = `gravity ${text}`.slice(0, MAX_QUESTION_LENGTH);
  const options = {
    question,
    history: [
      { role: 'user', text },
      { role: 'assistant', text },
    ],
    lessons: ['one', 'two', 'three'].map((id) =>
      buildLesson({ id, steps: [buildTextStep({ body: text })] }),
    ),
    focus: { lessonId: 'one', body: text, exercise: { sourceCode: text }, isChecked: true },
  };

  it('fits 4,096 estimated tokens together with the reply', async () => {
    const { request } = await runPipeline(options);

    const promptText = request.messages.map(({ content }) => content).join('');
    expect(estimateTokenCount(promptText) + request.maxTokenCount).toBeLessThan(4096);
  });

  it('keeps the whole question', async () => {
    const { request } = await runPipeline(options);

    expect(request.messages.at(-1)).toEqual({ role: 'user', content: question });
  });
});
