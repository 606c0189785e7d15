import { listKeyframes, sampleKeyframes } from './fractalTransition';
import { MANDELBROT_VIEW, zoomViewAt } from './fractalView';

const STAGE = { width: 400, height: 600 };
const FOCUS = { x: 300, y: 250 };
const SEAHORSES = { center: [-0.7453, 0.1127], magnification: 260 };
const ELEPHANTS = { center: [0.2825, 0.0105], magnification: 220 };
const buildJuliaView = (juliaConstant) => ({ center: [0, 0], magnification: 1, juliaConstant });

describe('listKeyframes', () => {
  it('zooms out between two distant, magnified views', () => {
    const [, overview] = listKeyframes(SEAHORSES, ELEPHANTS);

    expect(overview.magnification).toBeLessThan(2);
  });

  it('starts from the whole Mandelbrot set after a Julia set', () => {
    expect(listKeyframes(buildJuliaView([0, 1]), SEAHORSES)).toEqual([MANDELBROT_VIEW, SEAHORSES]);
  });
});

describe('sampleKeyframes', () => {
  it('keeps the tapped point stationary during a zoom', () => {
    const keyframes = listKeyframes(MANDELBROT_VIEW, zoomViewAt(MANDELBROT_VIEW, STAGE, 2, FOCUS));

    const { center, magnification } = sampleKeyframes(keyframes, 0.15);

    const expected = zoomViewAt(MANDELBROT_VIEW, STAGE, magnification, FOCUS).center;
    expect(magnification).toBeLessThan(2);
    expect(center).toEqual(expected.map((part) => expect.closeTo(part, 9)));
  });

  it('interpolates the constant between two Julia sets', () => {
    const keyframes = listKeyframes(buildJuliaView([0, 0]), buildJuliaView([0, 1]));

    expect(sampleKeyframes(keyframes, 1)).toEqual(buildJuliaView([0, expect.closeTo(0.5)]));
  });

  it('ends on the last keyframe', () => {
    expect(sampleKeyframes(listKeyframes(SEAHORSES, ELEPHANTS), 5)).toBe(ELEPHANTS);
  });
});
