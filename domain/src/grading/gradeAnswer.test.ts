import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildEstimateTask,
  buildGapTask,
  buildMatchTask,
  buildSortTask,
  buildTapTask,
  buildTimelineTask,
  PROPERTY_OPTIONS,
} from '../testing';
import { getCorrectInput } from './getCorrectInput';
import { MAX_INPUT_LENGTH } from './grade';
import { gradeAnswer } from './gradeAnswer';
import { gradeItems } from './gradeItems';

const SWAPPED_PAIRS = { Peru: 'Lima', Kenya: 'Tokyo', Japan: 'Nairobi' };

describe('gradeAnswer for an estimate', () => {
  it.each([
    [100, '109', 'en-US', 'correct'],
    [100, '111', 'en-US', 'incorrect'],
    [2.5, '2,5', 'de-DE', 'correct'],
    [42, '42,000', 'en-US', 'incorrect'],
    [42000, '42,000', 'en-US', 'correct'],
    [3e8, '3e8', 'en-US', 'correct'],
    [3e8, '3×10^8', 'en-US', 'correct'],
    [3e8, '300 000 000', 'en-US', 'correct'],
    [1, '0.9', 'en-US', 'correct'],
    [1, '1.1', 'en-US', 'correct'],
    [1, '1.1001', 'en-US', 'incorrect'],
    [-273, '−273', 'en-US', 'correct'],
    [-273, '273', 'en-US', 'incorrect'],
    [100, '100 m', 'en-US', 'correct'],
  ])('grades truth %d and input %s in %s as %s', (answer, input, locale, status) => {
    expect(gradeAnswer(buildEstimateTask({ answer }), input, locale)).toEqual({ status });
  });

  it("applies the task's own tolerance", () => {
    const task = buildEstimateTask({ answer: 100, tolerance: 0 });

    expect(gradeAnswer(task, '101', 'en-US').status).toBe('incorrect');
  });

  it.each([
    ['incompleteExponent', '3e'],
    ['notANumber', 'abc'],
    ['empty', ''],
    ['tooLong', '1'.repeat(MAX_INPUT_LENGTH + 1)],
  ])('reports invalid input as %s', (reason, input) => {
    expect(gradeAnswer(buildEstimateTask(), input, 'en-US')).toEqual({ status: 'invalid', reason });
  });

  it('accepts both bounds of the tolerance at any magnitude', () => {
    const mantissas = fc.integer({ min: -9999, max: 9999 });
    const exponents = fc.integer({ min: -30, max: 30 });

    fc.assert(
      fc.property(mantissas, exponents, fc.constantFrom(9, 11), (mantissa, exponent, tenths) => {
        const task = buildEstimateTask({ answer: Number(`${mantissa}e${exponent}`) });
        const input = `${mantissa * tenths}e${exponent - 1}`;
        return gradeAnswer(task, input, 'en-US').status === 'correct';
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('gradeAnswer for a gap', () => {
  it.each([
    ["Ohm's law", 'Ohm’s law'],
    ["Ohm's law", "OHM'S LAW"],
    ["Ohm's law", "  Ohm's   law. "],
    ['half-life', 'half life'],
    ['x + 1', 'x+1'],
    ['x²', 'x^2'],
    ['`print`', 'print'],
    ['año', 'an\u0303o'],
    ['1000', '1,000'],
    ['0.5', '1/2'],
    ['12', 'twelve'],
  ])('accepts the answer %s typed as "%s"', (answer, input) => {
    expect(gradeAnswer(buildGapTask({ answer }), input, 'en-US')).toEqual({ status: 'correct' });
  });

  it.each([
    ['chlorophyll', 'chloroplast'],
    ['60', '61'],
    ['60', 'many'],
    ['-5', '5'],
    ['10³', '103'],
    ['0101', '101'],
    ['C++', 'C'],
    ['≠', '='],
  ])('rejects the answer %s typed as "%s"', (answer, input) => {
    expect(gradeAnswer(buildGapTask({ answer }), input, 'en-US')).toEqual({ status: 'incorrect' });
  });

  it('accepts missing accents and returns the spelling', () => {
    const grade = gradeAnswer(buildGapTask({ answer: 'año' }), 'ano', 'en-US');

    expect(grade).toEqual({ status: 'correct', correctSpelling: 'año' });
  });

  it('rejects missing accents when the task tests them', () => {
    const task = buildGapTask({ answer: 'año', testsAccents: true });

    expect(gradeAnswer(task, 'ano', 'en-US').status).toBe('incorrect');
  });

  it('accepts an alternative', () => {
    const task = buildGapTask({ answer: 'colour', alternatives: ['color'] });

    expect(gradeAnswer(task, 'Color', 'en-US').status).toBe('correct');
  });

  it('accepts a number with the unit that follows the gap', () => {
    const task = buildGapTask({ prompt: 'It covers ___ km.', answer: '2.5' });

    expect(gradeAnswer(task, '2,50 km', 'de-DE').status).toBe('correct');
  });

  it('rejects a word bank option that differs only in case', () => {
    const task = buildGapTask({ answer: 'Aa', options: ['AA', 'Aa', 'aa'] });

    expect(gradeAnswer(task, 'AA', 'en-US').status).toBe('incorrect');
  });

  it('reports blank input as empty', () => {
    expect(gradeAnswer(buildGapTask(), ' ', 'en-US')).toEqual({
      status: 'invalid',
      reason: 'empty',
    });
  });
});

describe('gradeAnswer for options', () => {
  it.each([
    { task: buildTapTask(), input: 'Saturn' },
    { task: buildSortTask(), input: ['Snail', 'Falcon', 'Horse'] },
    { task: buildTimelineTask(), input: ['Paper', 'Papyrus', 'Newspapers'] },
    { task: buildMatchTask(), input: SWAPPED_PAIRS },
  ])('grades a $task.type with one mistake as incorrect', ({ task, input }) => {
    expect(gradeAnswer(task, input, 'en-US')).toEqual({ status: 'incorrect' });
  });

  it.each([
    { task: buildTapTask(), input: 'Pluto' },
    { task: buildSortTask(), input: ['Snail', 'Snail', 'Horse'] },
    { task: buildMatchTask(), input: { Peru: 'Lima' } },
    { task: buildGapTask(), input: ['chlorophyll'] },
  ])('reports $input for a $task.type as incomplete', ({ task, input }) => {
    expect(gradeAnswer(task, input, 'en-US')).toEqual({ status: 'invalid', reason: 'incomplete' });
  });
});

describe('gradeItems', () => {
  it('grades each option of an order', () => {
    const itemGrades = gradeItems(buildSortTask(), ['Snail', 'Falcon', 'Horse']);

    expect(itemGrades).toEqual({ Snail: true, Horse: false, Falcon: false });
  });

  it('grades each term of a match', () => {
    const itemGrades = gradeItems(buildMatchTask(), SWAPPED_PAIRS);

    expect(itemGrades).toEqual({ Peru: true, Kenya: false, Japan: false });
  });
});

describe('getCorrectInput', () => {
  it.each([buildTapTask(), buildSortTask(), buildMatchTask(), buildTimelineTask(), buildGapTask()])(
    'solves a $type task',
    (task) => {
      expect(gradeAnswer(task, getCorrectInput(task), 'en-US').status).toBe('correct');
    },
  );

  it.each(['en-US', 'de-DE', 'fr-FR'])('solves an estimate with three decimals in %s', (locale) => {
    const task = buildEstimateTask({ answer: 1.125 });

    expect(gradeAnswer(task, getCorrectInput(task, locale), locale).status).toBe('correct');
  });
});
