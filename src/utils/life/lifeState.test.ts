import { listStrokeCells } from './lifeState';

const STAGE = { width: 960, height: 480, topInset: 0 };

describe('listStrokeCells', () => {
  it('leaves no gap in a stroke that crosses several cells in one event', () => {
    const cells = listStrokeCells(STAGE, 1, { x: 30, y: 0 }, { x: 505, y: 245 });

    expect(cells).toEqual([2, 1, 0, -1].map((x) => ({ x, y: 0 })));
  });
});
