import { describe, expect, it } from 'vitest';

import { compileFormula } from './compileFormula';

function compileLines(...lines) {
  return compileFormula({ formula: lines, symbols: [], spoken: 'spoken' });
}

describe('compileFormula', () => {
  it('gives a glyph the same id in every formula', async () => {
    const single = await compileLines('x');

    const { glyphs } = await compileLines('y = x');

    expect(glyphs).toMatchObject(single.glyphs);
  });

  it('lists exactly the glyphs that the body refers to', async () => {
    const { formula } = await compileLines('\\ce{N2 + 3H2 <=>[hot iron] 2NH3}');

    const references = [...formula.body.matchAll(/href="#([^"]+)"/g)].map(([, id]) => id);

    expect(new Set(references)).toEqual(new Set(formula.glyphIds));
  });

  it.each(['\\overline{ABCD}', '\\begin{array}{c|c}a&b\\\\\\hline c&d\\end{array}', '\\mathbb{R}'])(
    'draws %s without nested viewports, classes or metadata',
    async (latex) => {
      const { formula } = await compileLines(latex);

      expect(formula.body).not.toMatch(/<svg|class=|style=|data-/);
    },
  );

  it('stacks a list of lines', async () => {
    const single = await compileLines('a = b');

    const { formula } = await compileLines('a &= b', '&= c');

    expect(formula.heightEm).toBeGreaterThan(2 * single.formula.heightEm);
  });

  it.each([
    ['\\frac{1}', 'invalid LaTeX'],
    ['a + '.repeat(15), 'expected a width of at most 20 em'],
    ['\\text{中}', 'cannot draw'],
  ])('rejects %s', async (latex, cause) => {
    await expect(compileLines(latex)).rejects.toThrow(cause);
  });
});
