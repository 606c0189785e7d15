const MOUSE_MOVE_COUNT = 12;
const TOUCH_MOVE_COUNT = 20;
/** The distance of each touch point from the center of a pinch. */
const PINCH_RADIUS = { start: 30, end: 120 };

/** Returns the bounding box of `locator` once it is visible and has stopped moving. */
async function getStableBox(locator) {
  await locator.scrollIntoViewIfNeeded();
  return locator.boundingBox();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await getStableBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** The coordinates are fractions of the width and height of `locator`. */
export async function clickWithin(locator, [x, y]) {
  const { width, height } = await getStableBox(locator);
  await locator.click({ position: { x: x * width, y: y * height } });
}

/** The coordinates are fractions of the width and height of `locator`. */
export async function dragWithin(locator, [startX, startY], [endX, endY]) {
  const { x, y, width, height } = await getStableBox(locator);
  const { mouse } = locator.page();
  await locator.hover({ position: { x: startX * width, y: startY * height } });
  await mouse.down();
  await mouse.move(x + endX * width, y + endY * height, { steps: MOUSE_MOVE_COUNT });
  await mouse.up();
}

/**
 * Playwright's touchscreen can only tap. `getTouchPoints` receives the gesture's progress from 0
 * to 1.
 */
async function dispatchTouchGesture(page, getTouchPoints) {
  const session = await page.context().newCDPSession(page);
  for (let moveIndex = 0; moveIndex <= TOUCH_MOVE_COUNT; moveIndex += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: moveIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(moveIndex / TOUCH_MOVE_COUNT),
    });
    // Chromium coalesces the moves of one frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function swipeVertically(page, start, endY) {
  return dispatchTouchGesture(page, (progress) => [
    { x: start.x, y: start.y + (endY - start.y) * progress },
  ]);
}

export async function dispatchZoomInPinch(locator) {
  const { x, y } = await getCenter(locator);
  await dispatchTouchGesture(locator.page(), (progress) => {
    const radius = PINCH_RADIUS.start + (PINCH_RADIUS.end - PINCH_RADIUS.start) * progress;
    return [
      { id: 0, x: x - radius, y },
      { id: 1, x: x + radius, y },
    ];
  });
}
