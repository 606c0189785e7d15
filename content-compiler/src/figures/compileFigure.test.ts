import { describe, expect, it } from 'vitest';

import { compileDrawing, compileYaml, findElements, listProblems } from './testing/compileYaml';

describe('figureSourceSchema', () => {
  it.each([
    ['{ alt: " ", drawing: { svg: <g/> } }', 'expected alt text'],
    ['caption: Only a caption', 'expected exactly one kind key'],
    ['{ drawing: { svg: <g/> }, bar: { bars: [[A, 1]] } }', 'expected exactly one kind key'],
    ['drawing: { svg: <g/>, hieght: 100 }', 'hieght'],
    ['drawing: { svg: <g/>, height: tall }', 'expected a number'],
  ])('rejects %s', async (yaml, message) => {
    await expect(compileYaml(yaml)).rejects.toThrow(message);
  });
});

describe('compileFigure', () => {
  it.each([
    ['<circle r=5 fill=gray/>', 'expected a palette token such as "grey"'],
    ['<marker/>', 'unknown element <marker>'],
    ['<circle r=5 style="fill:red"/>', 'unknown attribute "style"'],
    ['<label x=99 y=99 target=1,1>A</label>', 'unknown attribute "target"'],
    ['<circle r=5>A</circle>', 'expected no content'],
    ['<text x=99 y=99>כתב</text>', 'in visual order'],
    ['<path d="M0 0 L10"/>', 'expected path data'],
    ['<path d="M0 0 L10,,10"/>', 'expected path data'],
    ['<g transform="spin(3)"/>', 'expected an SVG transform list'],
    ['<rect w=-5 h=5/>', 'expected a non-negative number'],
    ['<use href=#leaf/>', 'undefined id "leaf"'],
    ['<icon name=appel/>', 'unknown icon "appel"'],
    ['<g><circle r=5></g>', 'invalid XML'],
    ['<repeat n=100><repeat n=100><g/></repeat></repeat>', 'at most 1000 copies'],
    ['<circle r={radius}/>', 'undefined variable: radius'],
    ['<g transform="scale(0.5)"><text x=99 y=99>Small</text></g>', 'text "Small" is 6.5 px'],
    ['<text x=330 y=50 anchor=end>Edge</text>', 'text "Edge" overflows the right edge by 10 px'],
    ['<text x=50 y=50>One</text><text x=50 y=55>Two</text>', 'text "One" collides with "Two"'],
    ['<box x=99 y=99 w=30>Photosynthesis</box>', 'overflows its box'],
  ])('rejects %s', async (svg, message) => {
    await expect(compileDrawing(svg)).rejects.toThrow(message);
  });

  it('reports every problem at once', async () => {
    const svg = '<circle r={radius}/><rect fill=navy/><text x=0 y=50>Edge</text><icon name=appel/>';

    expect(await listProblems(compileDrawing(svg))).toHaveLength(4);
  });

  it('accepts parallel rotated labels whose bounding boxes overlap', async () => {
    const svg = '<repeat n=2><text x={99+i*25} y=99 rotate=45>A diagonal label</text></repeat>';

    expect(await listProblems(compileDrawing(svg))).toEqual([]);
  });

  it('gives the same authored id a different prefix in each figure', async () => {
    const figures = await Promise.all(
      [5, 6].map((radius) => compileDrawing(`<circle id=cell r=${radius}/><use href=#cell/>`)),
    );

    const [firstId, secondId] = figures.map(
      ({ svg }) => findElements(svg, 'circle')[0].attributes.id,
    );
    expect(firstId).not.toBe(secondId);
  });
});
