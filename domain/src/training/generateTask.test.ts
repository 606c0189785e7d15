import { describe, expect, it } from 'vitest';

import { generateTask } from './generateTask';
import { renderText } from './renderText';
import { buildEstimateTemplate, buildFactRows } from '../testing';

const ABSOLUTE_SEPARATION = { amount: 3, isRelative: false };

function generateTasks(template) {
  return Array.from({ length: 200 }, (_value, seed) => generateTask(template, seed));
}

function buildTableTemplate(overrides) {
  return { kind: 'table', prompt: 'Arrange.', hint: 'Think.', rows: buildFactRows(), ...overrides };
}

function readIndex(text) {
  return Number(/\d+/.exec(text)[0]);
}

function listDifferences({ answer }) {
  const values = answer.map(readIndex);
  return values.slice(1).map((value, index) => value - values[index]);
}

describe('generateTask with a numeric template', () => {
  it('gives the same task for the same seed', () => {
    expect(generateTasks(buildEstimateTemplate())).toEqual(generateTasks(buildEstimateTemplate()));
  });

  it('works the drawn values through in the explanation', () => {
    const variables = [{ kind: 'choice', options: [{ speed: 3, time: 7 }] }];

    expect(generateTask(buildEstimateTemplate({ variables }), 1)).toMatchObject({
      prompt: 'How far do you get at 3 m/s in 7 s?',
      answer: 21,
      explanation: '3 × 7 = 21 m.',
    });
  });

  it('draws every step of a decimal range that the constraints allow', () => {
    const template = buildEstimateTemplate({
      variables: [
        { kind: 'range', name: 'speed', min: 0.1, max: 0.7, step: 0.2 },
        { kind: 'derived', name: 'time', expression: '1' },
      ],
      constraints: ['speed != 0.3'],
    });

    const answers = generateTasks(template).map(({ answer }) => answer);

    expect(new Set(answers)).toEqual(new Set([0.1, 0.5, 0.7]));
  });

  it.each([
    ['200 / 3', 66.7],
    ['49 / 4', 12.25],
    ['0.1 * 3', 0.3],
    ['123456', 123456],
  ])('rounds the answer %s to %d', (answerExpression, expected) => {
    expect(generateTask(buildEstimateTemplate({ answerExpression }), 1).answer).toBe(expected);
  });

  it('names a template whose constraints cannot be met', () => {
    const template = buildEstimateTemplate({ constraints: ['speed > 99'] });

    expect(() => generateTask(template, 1)).toThrow('"physics-distance"');
  });

  it('keeps the values of a sort apart', () => {
    const template = buildEstimateTemplate({
      taskType: 'sort',
      items: [
        ['Speed {speed}', 'speed'],
        ['Time {time}', 'time'],
      ],
      separation: ABSOLUTE_SEPARATION,
      explanation: 'Compare them.',
    });

    expect(Math.min(...generateTasks(template).flatMap(listDifferences))).toBe(3);
  });
});

describe('generateTask with a fact table', () => {
  it.each(['sort', 'timeline'])('keeps the rows of a %s apart and ascending', (taskType) => {
    const template = buildTableTemplate({ taskType, separation: ABSOLUTE_SEPARATION });

    expect(Math.min(...generateTasks(template).flatMap(listDifferences))).toBe(3);
  });

  it.each(['tap', 'gap', 'match'])('never offers one value twice in a %s task', (taskType) => {
    const rows = buildFactRows((index) => ({ value: `Value ${index % 3}` }));

    const tasks = generateTasks(buildTableTemplate({ taskType, rows }));

    expect(new Set(tasks.map(({ options }) => [...options].sort().join()))).toEqual(
      new Set(['Value 0,Value 1,Value 2']),
    );
  });

  it('never combines rows that are marked as similar', () => {
    const rows = buildFactRows((index) => ({ groupIndexes: index < 10 ? [0] : [] }));

    const similarCounts = generateTasks(buildTableTemplate({ taskType: 'match', rows })).map(
      ({ options }) => options.filter((option) => readIndex(option) < 10).length,
    );

    expect(Math.max(...similarCounts)).toBe(1);
  });

  it('gives each incorrect option the fact of its own row as feedback', () => {
    const task = generateTask(buildTableTemplate({ taskType: 'tap' }), 1);

    const incorrectOption = task.options.find((option) => option !== task.answer);

    expect(task.optionFeedback[incorrectOption]).toBe(`Fact ${readIndex(incorrectOption)}.`);
  });
});

describe('renderText', () => {
  it.each([
    [0, '0 hours'],
    [1, '1 hour'],
    [1.1, '1.1 hours'],
    [21, '21 hours'],
  ])('inflects a noun for the count %d', (count, expected) => {
    expect(renderText('{count} [hour/hours]', { count })).toBe(expected);
  });
});
