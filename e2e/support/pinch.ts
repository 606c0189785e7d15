const MOVE_COUNT = 8;

/** Moves two touch points apart around the centre of `locator`, from 60 to 240 points. */
export async function pinchOpen(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: x + width / 2 + offset,
        y: y + height / 2,
      })),
    });

  await dispatchTouch('touchStart', [-30, 30]);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    const offset = 30 + (90 * moveIndex) / MOVE_COUNT;
    await dispatchTouch('touchMove', [-offset, offset]);
  }
  await dispatchTouch('touchEnd', []);
}
