const MOVE_EVENT_COUNT = 12;

function interpolatePoint(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Multi-touch gestures through the DevTools protocol, because Playwright can only tap. */
export function createTouchscreen(cdpSession) {
  function dispatchTouch(type, points = []) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async function moveFingers(startPoints, endPoints) {
    await dispatchTouch('touchStart', startPoints);
    for (let step = 1; step <= MOVE_EVENT_COUNT; step++) {
      const points = startPoints.map((startPoint, index) =>
        interpolatePoint(startPoint, endPoints[index], step / MOVE_EVENT_COUNT),
      );
      await dispatchTouch('touchMove', points);
    }
    await dispatchTouch('touchEnd');
  }

  return {
    dragFinger: (from, to) => moveFingers([from], [to]),

    /** Moves two fingers symmetrically around `center`. */
    pinchFingers(center, startDistance, endDistance) {
      const getFingers = (distance) => [
        { x: center.x - distance / 2, y: center.y },
        { x: center.x + distance / 2, y: center.y },
      ];
      return moveFingers(getFingers(startDistance), getFingers(endDistance));
    },

    /** Sends all events at once, so that machine load cannot separate the two taps. */
    async doubleTap(point) {
      await Promise.all([
        dispatchTouch('touchStart', [point]),
        dispatchTouch('touchEnd'),
        dispatchTouch('touchStart', [point]),
        dispatchTouch('touchEnd'),
      ]);
    },
  };
}
