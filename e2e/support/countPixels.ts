import sharp from 'sharp';

/** Counts the matching pixels in each half of the largest square at the center of the canvas. */
export async function countPixels(page, isMatch) {
  const box = await page.locator('canvas').last().boundingBox();
  const size = Math.min(box.width, box.height);
  const clip = {
    x: box.x + (box.width - size) / 2,
    y: box.y + (box.height - size) / 2,
    width: size,
    height: size,
  };
  const { data, info } = await sharp(await page.screenshot({ clip, scale: 'css' }))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const counts = { left: 0, right: 0, size };
  for (let index = 0; index < info.width * info.height; index += 1) {
    const [red, green, blue] = data.subarray(index * info.channels);
    counts[index % info.width < info.width / 2 ? 'left' : 'right'] += Number(
      isMatch({ red, green, blue }),
    );
  }
  return counts;
}
