import { describe, expect, it } from 'vitest';

import { evaluateExpression, evaluateNumber, ExpressionError } from './evaluateExpression';

describe('evaluateExpression', () => {
  it.each([
    ['2 + 3 * x', 8],
    ['-x^2', -4],
    ['x ** 3', 8],
    ['5 − x', 3],
    ['sind(90)^2', 1],
    ['cosd(90)', 0],
    ['x > 5 || x < 0', false],
    ['x > 1 && x < 3', true],
    ["x > 1 ? 'a || b' : 'c'", 'a || b'],
    ["['egg', 'chick', 'hen'][x]", 'hen'],
    ['fixed(x, 2)', '2.00'],
    ['rgb(300, 128, 0)', '#ff8000'],
    ['hsl(210, 100, 40)', '#0066cc'],
  ])('evaluates %s', (source, expected) => {
    expect(evaluateExpression(source, { x: 2 })).toBe(expected);
  });

  it.each(['E', 'length', 'gamma'])('reads the variable %s from the scope', (name) => {
    expect(evaluateExpression(`${name} + 1`, { [name]: 4 })).toBe(5);
  });

  it.each([
    ['member access', 'x.toFixed'],
    ['assignment', 'x = 1'],
    ['a function definition', 'f(y) = y'],
    ['a non-deterministic function', 'random(1)'],
    ['an undefined variable', 'y'],
    ['an oversized expression', `${'1+'.repeat(3000)}1`],
  ])('rejects %s', (_, source) => {
    expect(() => evaluateExpression(source, { x: 2 })).toThrow(ExpressionError);
  });
});

describe('evaluateNumber', () => {
  it.each(['1 / 0', 'sqrt(-1)', 'tand(90)', "'text'"])('rejects the result of %s', (source) => {
    expect(() => evaluateNumber(source, {})).toThrow('expected a finite number');
  });
});
