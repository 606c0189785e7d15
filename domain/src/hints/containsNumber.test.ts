import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildEstimateTask, PROPERTY_OPTIONS } from '../testing';
import { containsAnswer } from './containsAnswer';

describe('containsAnswer for an estimate task', () => {
  it.each([
    [100, 'It is about 105 m.'],
    [100, 'Think 95m or so.'],
    [100, 'Roughly a hundred metres.'],
    [42000, 'Around 42,000.'],
    [42000, 'Forty-two thousand, give or take.'],
    [3e8, 'Light covers 3 × 10⁸ metres.'],
    [3e8, 'Light covers 300 million metres.'],
    [3e8, 'Light covers 300 000 000 metres.'],
    [2.5, 'Two and a half should do.'],
    [2.5, 'You get 2,5.'],
    [0.5, 'It is half.'],
    [0.5, 'Try .5 here.'],
    [-273, 'It lies 273 below zero.'],
  ])('catches %d in "%s"', (answer, replyText) => {
    expect(containsAnswer(replyText, buildEstimateTask({ answer }))).toBe(true);
  });

  it.each([
    [100, 'A tennis court is 24 m long.'],
    [100, 'There are 1,000 m in a kilometre.'],
    [2, 'The unit is m/s².'],
    [2, '1. Find the speed.\n2. Multiply by the time.'],
    [1, 'Take one step at a time.'],
  ])('passes a hint for %d: "%s"', (answer, replyText) => {
    expect(containsAnswer(replyText, buildEstimateTask({ answer }))).toBe(false);
  });

  it.each([
    ['Multiply 20 m/s by 1.05 s.', false],
    ['The speed is 20 m/s, so multiply by the time.', false],
    ['The answer is about 20.', true],
    ["It's roughly 20 m.", true],
    ['It travels 21 m.', true],
  ])('judges "%s" as %s when a number of the prompt is within the tolerance', (text, expected) => {
    const task = buildEstimateTask({ prompt: 'How far in 1.05 s at 20 m/s?', answer: 21 });

    expect(containsAnswer(text, task)).toBe(expected);
  });

  it('catches a number whose scale is in the unit', () => {
    const task = buildEstimateTask({ answer: 66, unit: 'million years' });

    expect(containsAnswer('They died out 66 million years ago.', task)).toBe(true);
  });

  it('catches every stated number that grading accepts', () => {
    const ratios = fc.double({ min: 0.91, max: 1.09, noNaN: true });

    fc.assert(
      fc.property(fc.integer({ min: -12, max: 24 }), ratios, (exponent, ratio) => {
        const task = buildEstimateTask({ answer: 7 * 10 ** exponent });
        return containsAnswer(`Perhaps ${task.answer * ratio} would do.`, task);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
