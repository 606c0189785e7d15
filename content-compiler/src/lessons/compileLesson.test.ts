import { describe, expect, it } from 'vitest';

import {
  buildLessonSource,
  compileExtraStep,
  compileLessonSource,
  HELP,
} from '../testing/contentFixture';

const TEXT_STEP = '{ text: More. }';
const GAP_STEP = `{ gap: It is ___., answer: 7, ${HELP} }`;

describe('compileLesson', () => {
  it.each([
    ['text', TEXT_STEP],
    ['graphic', '{ text: Again., figure: ball }'],
    ['formula', '{ text: See., formula: x = v t, spoken: x equals v t }'],
    [
      'audio',
      '{ text: Hear., audio: [{ label: Hello, alt: A greeting, say: hola, language: es-ES }] }',
    ],
    ['task', GAP_STEP],
  ])('derives the kind %s from the keys', async (kind, source) => {
    const { step, messages } = await compileExtraStep(source);

    expect({ kind: step.kind, messages }).toEqual({ kind, messages: [] });
  });

  it('keeps the source order of integer-like keys', async () => {
    const { step } = await compileExtraStep(
      `{ timeline: Order the novels., answer: { Emma: 1815, 2001: 1968, 1985: 1978 }, ${HELP} }`,
    );

    expect(step.task.answer).toEqual(['Emma', '2001', '1985']);
  });

  it('resolves a reference to the figure of another step', async () => {
    const { step } = await compileExtraStep('{ text: Again., figure: ball }');

    expect(step.media.figure.alt).toBe('A round blue ball at rest');
  });

  it.each([
    ['no description', '', {}],
    ['its own spoken', ', spoken: the same law', { alt: 'the same law' }],
    ['its own symbols', ', symbols: { t: time }', { symbols: [{ symbol: 't', meaning: 'time' }] }],
  ])(
    'reuses the formula of another step with %s',
    async (_description, fields, expectedChanges) => {
      const { lesson } = await compileLessonSource(
        buildLessonSource({
          middle: '{ text: See., formula: x = v t, spoken: x equals v t, symbols: { v: speed } }',
          closing: `{ text: Again., formula: middle${fields} }`,
        }),
      );

      const [original, reused] = lesson.steps.flatMap(({ media }) => media?.formula ?? []);
      expect(reused).toEqual({ ...original, ...expectedChanges });
    },
  );

  it('reports YAML, schema, LaTeX and lint problems in one run', async () => {
    const source = buildLessonSource({
      opening: '{ text: Well, no }',
      amount: `{ estimate: How far?, answer: far, unit: m, ${HELP} }`,
      middle: '{ text: See., formula: \\unknown, spoken: x }',
      blank: `{ gap: No marker., answer: 60, ${HELP} }`,
    });

    const { diagnostics } = await compileLessonSource(source);

    expect(new Set(diagnostics.map(({ line }) => line))).toEqual(new Set([4, 7, 8, 10]));
  });

  it.each([
    ['expected 8 to 12 steps, received 7', { closing: undefined }],
    ['expected at least 4 tasks, received 3', { blank: TEXT_STEP }],
    ['expected at least 3 task types, received 2', { amount: GAP_STEP, order: GAP_STEP }],
    ['expected a task after 2 consecutive steps', { second: TEXT_STEP, third: TEXT_STEP }],
    ['the first step is a scored task', { opening: GAP_STEP }],
    ['expected at least one figure', { ball: TEXT_STEP }],
    ['expected a kebab-case id', { Extra_Step: TEXT_STEP }],
  ])('reports a lesson with "%s"', async (cause, steps) => {
    const { messages } = await compileLessonSource(buildLessonSource(steps));

    expect(messages).toEqual([expect.stringContaining(cause)]);
  });

  it.each([
    ['received 61', `text: ${'word '.repeat(61)}`],
    ['unknown key', 'text: A., titel: B'],
    ['unknown icon', 'text: A., icon: no-such-icon'],
    ['LaTeX is rendered only', 'text: The angle \\theta'],
    ['expected a closing', 'text: A **bold word'],
    ['defines its own figure', 'text: A., figure: middle'],
    ['defines its own formula', 'text: A., formula: no-such-step, spoken: x'],
    ['looks like a step id', 'text: A., formula: [middle, x = 1], spoken: x'],
    ['spoken: missing', 'text: A., formula: x = 1'],
    ['expected a pitch', 'text: A., audio: [{ label: A, alt: B, notes: H4 }]'],
    ['the hint contains the answer', 'gap: It is ___., answer: 12, hint: Try twelve., why: So.'],
    ['duplicate option "Up"', `tap: Where?, answer: Up, wrong: { Up: No. }, ${HELP}`],
    ['options are shuffled', `tap: Where?, answer: Up, wrong: { All of the above: No. }, ${HELP}`],
    [
      'must stand alone',
      `tap: Where in the diagram above?, answer: Up, wrong: { Down: No. }, ${HELP}`,
    ],
    ['expected 3 to 6 options', `sort: Sort., answer: [Ant, Cat], ${HELP}`],
    ['expected 3 icons', `sort: Sort., answer: [Ant, Cat, Ox], icons: [ant], ${HELP}`],
    ['zero needs another task type', `estimate: How far?, answer: 0, unit: m, ${HELP}`],
    ['a calendar year needs', `estimate: When?, answer: 1969, unit: CE, ${HELP}`],
    ['expected exactly one ___', `gap: ___ and ___, answer: 7, ${HELP}`],
    ['expected alternatives', `gap: It is ___., answer: mass, ${HELP}`],
    [
      'accepts the wrong option',
      `gap: It is ___., answer: big, accept: [large], wrong: [large], ${HELP}`,
    ],
    [
      'expected a date after "105 CE"',
      `timeline: Order., answer: { Paper: 105 CE, Papyrus: 2600 BCE, Press: 1450 }, ${HELP}`,
    ],
  ])('reports a step with "%s"', async (cause, fields) => {
    const { messages } = await compileExtraStep(`{ ${fields} }`);

    expect(messages).toEqual([expect.stringContaining(cause)]);
  });
});
