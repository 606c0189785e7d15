import {
  getUnitsPerPoint,
  MANDELBROT_VIEW,
  MAX_MAGNIFICATION,
  panView,
  toggleJuliaSet,
  zoomViewAt,
} from './fractalView';

const STAGE = { width: 400, height: 600 };
const FOCUS = { x: 300, y: 250 };

function getNumberAtFocus(view) {
  const scale = getUnitsPerPoint(view, STAGE);
  return [view.center[0] + 100 * scale, view.center[1] + 50 * scale];
}

describe('zoomViewAt', () => {
  it('keeps the number under the focus in place', () => {
    const view = zoomViewAt(MANDELBROT_VIEW, STAGE, 8, FOCUS);

    expect(getNumberAtFocus(view)).toEqual(
      getNumberAtFocus(MANDELBROT_VIEW).map((part) => expect.closeTo(part, 9)),
    );
  });

  it('changes nothing at the maximum magnification', () => {
    const view = { center: [-0.7, 0.2], magnification: MAX_MAGNIFICATION };

    expect(zoomViewAt(view, STAGE, 2, FOCUS)).toEqual(view);
  });
});

describe('panView', () => {
  it('keeps the centre near the set', () => {
    expect(panView(MANDELBROT_VIEW, STAGE, { x: 1e6, y: 1e6 }).center).toEqual([-2, 2]);
  });
});

describe('toggleJuliaSet', () => {
  it('takes the constant from the centre of the Mandelbrot view', () => {
    expect(toggleJuliaSet({ center: [-0.8, 0.156], magnification: 40 })).toEqual({
      center: [0, 0],
      magnification: 1,
      juliaConstant: [-0.8, 0.156],
    });
  });
});
