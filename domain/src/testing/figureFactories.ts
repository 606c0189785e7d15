import {
  createElement,
  createSvgDocument,
  type FigureSlider,
  type InteractiveFigure,
} from '../figures';

export function buildFigureSlider(overrides: Partial<FigureSlider> = {}): FigureSlider {
  return {
    name: 'radius',
    label: 'Radius',
    min: 10,
    max: 50,
    step: 5,
    initialValue: 20,
    unit: 'cm',
    ...overrides,
  };
}

/** A circle whose radius follows the slider, with its diameter as a read-out. */
export function buildInteractiveFigure(
  overrides: Partial<InteractiveFigure> = {},
): InteractiveFigure {
  return {
    kind: 'interactive',
    alt: 'A circle of adjustable radius',
    height: 120,
    svg: createSvgDocument('', 120),
    sliders: [buildFigureSlider()],
    variables: [],
    readouts: [{ label: 'Diameter', template: '{2 * radius} cm' }],
    overlayTemplate: [createElement('circle', { cx: 160, cy: 60, r: '{radius}' })],
    definitions: {},
    overlayIdPrefix: 'overlay-',
    characterWidths: {},
    ...overrides,
  };
}
