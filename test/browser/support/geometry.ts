const STABLE_FRAME_COUNT = 6;

/** Runs in the page. Returns null if `element` is removed meanwhile. */
async function measureWhenStable(element, requiredFrameCount) {
  let previousBox;
  let stableFrameCount = 0;
  while (stableFrameCount < requiredFrameCount) {
    await new Promise(requestAnimationFrame);
    const box = JSON.stringify(element.getBoundingClientRect());
    stableFrameCount = box === previousBox ? stableFrameCount + 1 : 0;
    previousBox = box;
  }
  return element.isConnected ? JSON.parse(previousBox) : null;
}

/** Returns the DOMRect of `locator` after its animations have ended. */
export async function getStableBox(locator) {
  const box = await locator.evaluate(measureWhenStable, STABLE_FRAME_COUNT);
  return box ?? getStableBox(locator);
}

/** Converts `relativePoint` (0 to 1 on both axes of `box`) to viewport coordinates. */
export function toViewportPoint(box, relativePoint) {
  return { x: box.x + relativePoint.x * box.width, y: box.y + relativePoint.y * box.height };
}

/** The inverse of `toViewportPoint`. */
export function toRelativePoint(box, viewportPoint) {
  return { x: (viewportPoint.x - box.x) / box.width, y: (viewportPoint.y - box.y) / box.height };
}

export function getCenter(box) {
  return toViewportPoint(box, { x: 0.5, y: 0.5 });
}

export function getDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
