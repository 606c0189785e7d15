import { describe, expect, it } from 'vitest';

import { compileDrawing, findElements, listTexts } from '../testing/compileYaml';

describe('drawing', () => {
  it.each([
    ['<circle r=5/>', { fill: 'none', stroke: 'ink', 'stroke-width': '2' }],
    ['<circle r=5 fill=red-mid/>', { fill: 'red-mid', stroke: 'none' }],
    ['<circle r=5 color=blue/>', { fill: 'blue-soft', stroke: 'blue' }],
    ['<g stroke=teal sw=4><circle r=5/></g>', { stroke: 'teal', 'stroke-width': '4' }],
  ])('applies the default style to %s', async (source, expected) => {
    const { svg } = await compileDrawing(source);

    expect(findElements(svg, 'circle')[0].attributes).toMatchObject(expected);
  });

  it('gives each copy of a repeat its index', async () => {
    const { svg } = await compileDrawing(
      '<repeat n=3><text x={50 + i*50} y=50>{2^i}</text></repeat>',
    );

    expect(listTexts(svg)).toEqual(['1', '2', '4']);
  });

  it('writes "<" and "&" as CDATA, because the native parser decodes no entities', async () => {
    const { svg } = await compileDrawing('<text x=99 y=50>a < b & c</text>');

    expect(svg).toContain('<![CDATA[a < b & c]]>');
  });

  it.each([
    '<text x=99 y=50>Red blood<br/>cells</text>',
    '<label x=99 y=50 w=70>Red blood cells</label>',
    '<box x=99 y=50 w=80>Red <b>blood cells</b></box>',
  ])('breaks the lines of %s', async (source) => {
    const { svg } = await compileDrawing(source);

    expect(listTexts(svg)).toEqual(['Red blood', 'cells']);
  });

  it('returns to the baseline after a subscript', async () => {
    const { svg } = await compileDrawing('<text x=99 y=50>F<sub>g</sub> = mg</text>');

    const offsets = findElements(svg, 'tspan').map(({ attributes }) => attributes.dy);
    expect(offsets).toEqual([undefined, '2.86', '-2.86']);
  });

  it('puts the apex of an arrowhead on the end point', async () => {
    const { svg } = await compileDrawing('<arrow from=10,20 to=90,20/>');

    expect(findElements(svg, 'path')[1].attributes.d).toMatch(/^M90 20L/);
  });

  it('draws a right angle as a square', async () => {
    const { svg } = await compileDrawing('<angle x=50 y=50 r=20 to=90/>');

    expect(findElements(svg, 'path')[0].attributes.d).toBe('M50 50L61 50L61 39L50 39Z');
  });

  it('defines a repeated icon once', async () => {
    const { svg } = await compileDrawing('<repeat n=9><icon name=sun x={i*30} y=50/></repeat>');

    expect(svg.match(/ id="/g)).toHaveLength(1);
  });
});
