import { describe, expect, it } from 'vitest';

import { interpolateText } from './interpolateText';

describe('interpolateText', () => {
  it('replaces each expression with its formatted value', () => {
    expect(interpolateText('{x} ÷ 3 = {x / 3}', { x: 10 })).toBe('10 ÷ 3 = 3.33');
  });

  it('treats doubled braces as literal braces', () => {
    expect(interpolateText('{{1, {x}}}', { x: 2 })).toBe('{1, 2}');
  });

  it.each(['{1 / 0}', '{fixed(0 / 0, 1)}', '{[1, 2][5]}'])('rejects %s', (template) => {
    expect(() => interpolateText(template, {})).toThrow('finite number');
  });
});
