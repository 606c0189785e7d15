import { describe, expect, it } from 'vitest';

import { parseInlineMarkup, stripInlineMarkup } from './inlineMarkup';

describe('parseInlineMarkup', () => {
  it.each([
    ['**net force**', 'net force', 'bold'],
    ['*v*', 'v', 'italic'],
    ['`a *b* c`', 'a *b* c', 'code'],
    ['**2 * 3**', '2 * 3', 'bold'],
  ])('parses %s', (markup, text, style) => {
    expect(parseInlineMarkup(`See ${markup}.`)).toEqual([
      { text: 'See ', style: 'plain' },
      { text, style },
      { text: '.', style: 'plain' },
    ]);
  });

  it.each(['2 * 3 * 4', '2*3*4', 'A* and B* search', 'x**2 + y**2', '**open', 'a ` b', '___'])(
    'keeps %s as text',
    (text) => {
      expect(parseInlineMarkup(text)).toEqual([{ text, style: 'plain' }]);
    },
  );

  it('parses a bold ending of a word', () => {
    expect(parseInlineMarkup('habl**o**').at(-1)).toEqual({ text: 'o', style: 'bold' });
  });

  it('gives nested markup the innermost style', () => {
    expect(parseInlineMarkup('**call `len`**')).toEqual([
      { text: 'call ', style: 'bold' },
      { text: 'len', style: 'code' },
    ]);
  });
});

describe('stripInlineMarkup', () => {
  it('removes only the markers', () => {
    expect(stripInlineMarkup('**Force** is *m* * `a`')).toBe('Force is m * a');
  });
});
