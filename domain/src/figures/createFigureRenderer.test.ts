import { describe, expect, it } from 'vitest';

import { buildInteractiveFigure } from '../testing';
import { createFigureRenderer } from './createFigureRenderer';
import { createElement } from './svgElement';

describe('createFigureRenderer', () => {
  it('draws the overlay for the slider values', () => {
    const renderFrame = createFigureRenderer(buildInteractiveFigure());

    expect(renderFrame({ radius: 35 }).overlaySvg).toContain('r="35"');
  });

  it('uses the initial value of an omitted slider', () => {
    const renderFrame = createFigureRenderer(buildInteractiveFigure());

    expect(renderFrame({}).readouts).toEqual([{ label: 'Diameter', text: '40 cm' }]);
  });

  it('omits only the element that has a non-finite attribute', () => {
    const overlayTemplate = [createElement('circle', { r: '{1 / (radius - 10)}' }), '<rect/>'];

    const frame = createFigureRenderer(buildInteractiveFigure({ overlayTemplate }))({ radius: 10 });

    expect(frame.overlaySvg.match(/<(circle|rect)/g)).toEqual(['<rect']);
  });

  it('shows a dash for a non-finite read-out', () => {
    const readouts = [{ label: 'Ratio', template: '{radius / 0}' }];

    const frame = createFigureRenderer(buildInteractiveFigure({ readouts }))({});

    expect(frame.readouts[0].text).toBe('–');
  });
});
