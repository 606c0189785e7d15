import { describe, expect, it } from 'vitest';

import { createLinesSchema, parseLabel } from './sourceSyntax';

describe('parseLabel', () => {
  it('separates the title, detail, icon and hue', () => {
    expect(parseLabel('Sun | a star @game:sun @Yellow')).toEqual({
      title: 'Sun',
      detail: 'a star',
      icon: 'game:sun',
      hue: 'yellow',
    });
  });

  it.each(['ada@example.org', 'P(A|B)'])('keeps %s as the title', (source) => {
    expect(parseLabel(source)).toEqual({ title: source });
  });
});

describe('createLinesSchema', () => {
  it.each([
    ['a block', '1789: Bastille\r\n\r\n1804: Empire\r\n'],
    ['quoted items', ['1789: Bastille', '1804: Empire']],
    ['unquoted items', [{ 1789: 'Bastille' }, { 1804: 'Empire' }]],
  ])('reads the same lines from %s', (_, source) => {
    expect(createLinesSchema(1, 5).parse(source)).toEqual(['1789: Bastille', '1804: Empire']);
  });
});
