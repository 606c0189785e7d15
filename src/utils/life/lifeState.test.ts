import { listStrokeCells, panCamera, pinchCamera } from './lifeState';

const STAGE = { width: 960, height: 480, topInset: 0 };
const CAMERA = { zoom: 1, center: { x: 0, y: 0 } };
const POSITION = { x: 705, y: 105 };

function findCell(camera, position) {
  return listStrokeCells(STAGE, camera, { x: 0, y: 0 }, position)[0];
}

describe('listStrokeCells', () => {
  it('leaves no gap in a stroke that crosses several cells in one event', () => {
    const cells = listStrokeCells(STAGE, CAMERA, { x: 30, y: 0 }, { x: 505, y: 245 });

    expect(cells).toEqual([2, 1, 0, -1].map((x) => ({ x, y: 0 })));
  });
});

describe('panCamera', () => {
  it('keeps the dragged cell under the pointer', () => {
    const camera = panCamera(STAGE, CAMERA, { x: -200, y: 50 });

    expect(findCell(camera, { x: 505, y: 155 })).toEqual(findCell(CAMERA, POSITION));
  });

  it('wraps around the grid', () => {
    const camera = panCamera(STAGE, CAMERA, { x: 3 * STAGE.width + 10, y: 0 });

    expect(camera.center.x).toBe(-1);
  });
});

describe('pinchCamera', () => {
  it.each([2, 100])('keeps the cell at the focus for a factor of %d', (factor) => {
    const camera = pinchCamera(STAGE, CAMERA, factor, POSITION);

    expect(findCell(camera, POSITION)).toEqual(findCell(CAMERA, POSITION));
  });
});
