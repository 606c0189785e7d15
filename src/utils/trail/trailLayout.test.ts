import { SVGPathData } from 'svg-pathdata';

import { GLOW_WIDTH, layOutNode, layOutSegment, ROW_GAP } from './trailLayout';

const INDEXES = [0, 1, 2, 3, 4, 5, 6];
const SMALL_PHONE = { width: 360, isLargeText: false };

describe('layOutNode', () => {
  it.each(INDEXES)('puts the label of node %i on the wider side', (index) => {
    const node = layOutNode(index, false, SMALL_PHONE);

    expect(node.labelSide).toBe(node.x < SMALL_PHONE.width / 2 ? 'right' : 'left');
  });

  it.each(INDEXES)('leaves 80 points for the owl when node %i is next', (index) => {
    const { x, size } = layOutNode(index, true, SMALL_PHONE);

    expect(Math.min(x, SMALL_PHONE.width - x) - size / 2).toBeGreaterThanOrEqual(80);
  });

  it.each(INDEXES)('leaves 260 points for a large title beside node %i', (index) => {
    const { x, size } = layOutNode(index, false, { ...SMALL_PHONE, isLargeText: true });

    expect(SMALL_PHONE.width - x - size / 2).toBeGreaterThanOrEqual(260);
  });
});

describe.each([56, 220])('layOutSegment with rowHeight %i', (rowHeight) => {
  const start = layOutNode(0, false, SMALL_PHONE);
  const end = layOutNode(1, true, SMALL_PHONE);

  it('joins the centres of both nodes', () => {
    const { commands } = new SVGPathData(layOutSegment(start, end, rowHeight).pathData);

    expect(commands.at(0)).toMatchObject({ x: start.x, y: start.size / 2 });
    expect(commands.at(-1)).toMatchObject({ x: end.x, y: rowHeight + ROW_GAP + end.size / 2 });
  });

  it('has bounds that fit the path and its glow', () => {
    const { pathData, bounds } = layOutSegment(start, end, rowHeight);

    const { minX, minY, maxX, maxY } = new SVGPathData(pathData).getBounds();
    expect(bounds).toEqual({
      left: minX - GLOW_WIDTH / 2,
      top: minY - GLOW_WIDTH / 2,
      width: maxX - minX + GLOW_WIDTH,
      height: maxY - minY + GLOW_WIDTH,
    });
  });
});
