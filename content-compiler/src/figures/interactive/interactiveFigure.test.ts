import { createFigureRenderer, figureSchema, listExternalIds } from '@tawny/domain/figures';
import { describe, expect, it } from 'vitest';

import { compileDrawing, listProblems, listTexts } from '../testing/compileYaml';

const SLIDER = 'sliders: { a: { label: Size, max: 10 } }';
const STAGES = 'sliders: { s: { label: Time, stages: [Day, Night] } }';

describe('an interactive figure', () => {
  it('survives a round trip through a pack', async () => {
    const figure = await compileDrawing('<g><circle r={s}/></g>', STAGES);

    expect(figureSchema.parse(JSON.parse(JSON.stringify(figure)))).toEqual(figure);
  });

  it('starts the overlay at the first element that depends on a slider', async () => {
    const figure = await compileDrawing('<rect w=5 h=5/><circle r={a}/><line x2=5/>', SLIDER);

    const { overlaySvg } = createFigureRenderer(figure)({ a: 3 });

    expect(overlaySvg.match(/<(rect|circle|line)/g)).toEqual(['<circle', '<line']);
  });

  it.each([
    ['a gradient from the background', '<linearGradient id=sky/><circle r={s} fill=url(#sky)/>'],
    ['an icon of a later stage', `<icon name="{['sun', 'owl'][s]}"/>`],
  ])('defines %s in the overlay', async (_, svg) => {
    const figure = await compileDrawing(svg, STAGES);

    const { overlaySvg } = createFigureRenderer(figure)({ s: 1 });

    expect(overlaySvg).toContain('<defs>');
    expect(listExternalIds(overlaySvg)).toEqual([]);
  });

  it('wraps text at run time with the widths of the real font', async () => {
    const variables = 'let: { notes: [A, lilli illil WWW] }';
    const figure = await compileDrawing(
      '<text x=99 y=99 w=50>{notes[s]}</text>',
      `${STAGES}, ${variables}`,
    );

    const { overlaySvg } = createFigureRenderer(figure)({ s: 1 });

    expect(listTexts(overlaySvg)).toEqual(['lilli illil', 'WWW']);
  });

  it.each([
    ['<circle cx="{1 / (a - 3)}"/>', ''],
    ['<circle r={a}/>', 'readouts: { Ratio: "{1 / (a - 3)}" }'],
  ])('names the slider value at which %s %s is not finite', async (svg, readouts) => {
    await expect(compileDrawing(svg, `${SLIDER}, ${readouts}`)).rejects.toThrow(
      'received Infinity (at a = 3)',
    );
  });

  it('reports a problem once although it occurs in many states', async () => {
    const compilation = compileDrawing('<text x={300 + a*9} y=50>{a} m</text>', SLIDER);

    expect(await listProblems(compilation)).toHaveLength(1);
  });

  it.each([
    ['sliders: { min: { label: Size, max: 5 } }', 'not a function or constant'],
    ['sliders: { a: { label: Size, min: 5, max: 5 } }', 'a max above min 5'],
    ['sliders: { a: { label: Size, max: 5, value: 6 } }', 'expected a value from 0 to 5'],
    [SLIDER, 'depends on a slider'],
  ])('rejects %s', async (sliders, message) => {
    await expect(compileDrawing('<circle r=5/>', sliders)).rejects.toThrow(message);
  });
});
