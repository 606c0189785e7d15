import { createFigureRenderer } from '@tawny/domain/figures';
import { describe, expect, it } from 'vitest';

import { compileYaml, findElements, listProblems, listTexts } from '../testing/compileYaml';

function findPathData(svg, stroke) {
  return findElements(svg, 'path').find(({ attributes }) => attributes.stroke === stroke).attributes
    .d;
}

describe('plot', () => {
  it.each([
    ['[1900, 2000]', '1960'],
    ['[0, 5e6]', '2M'],
    ['{ min: 1, max: 1e12, log: true }', '10⁶'],
    ['{ min: 0, max: 2*pi, ticks: [[pi, π]] }', 'π'],
  ])('labels the x axis %s with %s', async (axis, label) => {
    const { svg } = await compileYaml(`plot: { x: ${axis}, y: [0, 1] }`);

    expect(listTexts(svg)).toContain(label);
  });

  it('draws no tick labels on schematic axes', async () => {
    const { svg } = await compileYaml(
      'plot: { x: { ticks: none }, y: { title: Price, ticks: none }, series: [x] }',
    );

    expect(listTexts(svg)).toEqual(['Price']);
  });

  it('fits the y axis to the whole range of a slider', async () => {
    const { svg } = await compileYaml(
      'plot: { x: [0, 10], series: [a*x], sliders: { a: { label: Slope, max: 8, value: 1 } } }',
    );

    expect(listTexts(svg)).toContain('80');
  });

  it('breaks a curve at a pole', async () => {
    const { svg } = await compileYaml('plot: { x: [-2, 3], y: [-5, 5], series: [1/x] }');

    expect(findPathData(svg, 'blue').match(/M/g)).toHaveLength(2);
  });

  it('keeps a square wave connected', async () => {
    const { svg } = await compileYaml('plot: { x: [1, 20], y: [-1, 1], series: [sign(sin(x))] }');

    expect(findPathData(svg, 'blue').match(/M/g)).toHaveLength(1);
  });

  it('separates the labels of adjacent points', async () => {
    const yaml =
      'plot: { x: [0, 9], y: [0, 9], points: [[5, 5, Alpha], [5.1, 5, Beta], [5, 5.1, Gamma]] }';

    expect(await listProblems(compileYaml(yaml))).toEqual([]);
  });

  it('names a moving series in a constant legend', async () => {
    const { svg } = await compileYaml(
      'plot: { x: [0, 9], series: [{ y: a*x, label: Cost }], sliders: { a: { label: Rate, max: 8 } } }',
    );

    expect(listTexts(svg)).toContain('Cost');
  });

  it('hides a point that a slider moves out of range', async () => {
    const figure = await compileYaml(
      'plot: { x: [0, 5], y: [0, 5], points: [[a, 1]], sliders: { a: { label: Time, max: 8 } } }',
    );

    const frames = [5, 6].map((value) => createFigureRenderer(figure)({ a: value }));

    expect(frames.map(({ overlaySvg }) => findElements(overlaySvg, 'circle').length)).toEqual([
      1, 0,
    ]);
  });

  it.each([
    ['points: [[7, 1]]', 'outside the axis from 0 to 5'],
    ['series: [2x]', 'parse error'],
    ['series: [sqrt(-1 - x)]', 'expected finite values'],
  ])('rejects %s', async (keys, message) => {
    await expect(compileYaml(`plot: { x: [0, 5], y: [0, 5], ${keys} }`)).rejects.toThrow(message);
  });

  it('quotes each invalid expression as the author wrote it', async () => {
    const compilation = compileYaml(
      'plot: { x: [0, 5], y: [0, 5], series: [k*x], points: [[m, 1]] }',
    );

    expect(await listProblems(compilation)).toEqual([
      'expression "k*x": undefined variable: k',
      'expression "m": undefined variable: m',
    ]);
  });
});

describe('scatter', () => {
  it('draws the least-squares line as the trend', async () => {
    const axes = 'x: [0, 4], y: [0, 9]';
    const expected = await compileYaml(`plot: { ${axes}, series: [2*x + 1] }`);

    const { svg } = await compileYaml(
      `scatter: { ${axes}, trend: true, points: [[1, 2], [1, 4], [3, 6], [3, 8]] }`,
    );

    expect(findPathData(svg, 'muted')).toBe(findPathData(expected.svg, 'blue'));
  });
});

describe('bar', () => {
  it.each([
    ['columns', 'A', 'height'],
    ['rows', 'An internationally uncharacteristically long label', 'width'],
  ])('draws proportional %s for the label "%s"', async (_, label, dimension) => {
    const { svg } = await compileYaml(`bar: { bars: [[${label}, -10], [B, 20]] }`);

    const [first, second] = findElements(svg, 'rect').map(
      ({ attributes }) => attributes[dimension],
    );
    expect(second / first).toBeCloseTo(2, 1);
  });

  it('labels a stack with its total', async () => {
    const { svg } = await compileYaml(
      'bar: { series: [A, B], stacked: true, bars: [[C, 12, 25]] }',
    );

    expect(listTexts(svg)).toContain('37');
  });

  it('thins the labels of a long time series', async () => {
    const bars = Array.from({ length: 30 }, (_, index) => [1990 + index, 100 + index]);

    expect(await listProblems(compileYaml(`bar: { bars: ${JSON.stringify(bars)} }`))).toEqual([]);
  });

  it('rejects a bar whose value count differs from the series count', async () => {
    await expect(compileYaml('bar: { series: [A, B], bars: [[C, 1]] }')).rejects.toThrow(
      'one value for each name',
    );
  });
});

describe('numberline', () => {
  it('stacks the labels of adjacent points', async () => {
    const yaml =
      'numberline: { min: 0, max: 1, points: [[0.3, Alpha], [1/3, Beta], [0.35, Gamma]] }';

    expect(await listProblems(compileYaml(yaml))).toEqual([]);
  });

  it('rejects a point outside the line', async () => {
    await expect(compileYaml('numberline: { min: 0, max: 1, points: [[2]] }')).rejects.toThrow(
      'expected values from 0 to 1',
    );
  });
});
