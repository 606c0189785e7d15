import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { renderScenery } from './renderScenery';

async function renderPixels(source) {
  const uri = await renderScenery(source, 'backdrop', '#000000');
  const { data } = await sharp(Buffer.from(uri.split(',')[1], 'base64'))
    .resize(800)
    .extractChannel('red')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { isRed: (x, y) => data[y * 800 + x] > 180 };
}

describe('renderScenery', () => {
  it('evaluates expressions in each copy of a repeat', async () => {
    const { isRed } = await renderPixels(
      '<repeat n=2><circle cx={100+i*200} cy=100 r=30 fill=#F00/></repeat>',
    );

    expect([100, 300, 500].map((x) => isRed(x, 100))).toEqual([true, true, false]);
  });

  it('draws a list of fill colours as a vertical gradient', async () => {
    const { isRed } = await renderPixels('<rect w=800 h=800 fill=#FF0000:#0000FF/>');

    expect([40, 760].map((y) => isRed(400, y))).toEqual([true, false]);
  });

  it('wraps a shape that crosses the top edge of a tile to the bottom', async () => {
    const { isRed } = await renderPixels('<circle cx=400 r=60 fill=#F00/>');

    expect(isRed(400, 780)).toBe(true);
  });

  it.each([
    ['<scatter n=501><circle r=1/></scatter>', '<scatter n>'],
    ['<circle r={radius}/>', 'expression "radius"'],
  ])('rejects %s as an authoring error', async (source, message) => {
    await expect(renderScenery(source, 'sprite')).rejects.toMatchObject({
      name: 'SourceError',
      message: expect.stringContaining(message),
    });
  });
});
