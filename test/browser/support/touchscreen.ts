const MOVE_EVENT_COUNT = 12;
const MOVE_INTERVAL_SECONDS = 0.016;
/** A finger that rests this long before it is lifted has no velocity. */
const REST_SECONDS = 0.2;

function interpolatePoint(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Multi-touch gestures through the DevTools protocol, because Playwright can only tap. */
export function createTouchscreen(cdpSession) {
  function dispatchTouch(type, points, timestamp) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  // Explicit timestamps make the velocity independent of the machine's load.
  async function moveFingers(startPoints, endPoints, restSeconds = REST_SECONDS) {
    let timestamp = Date.now() / 1000;
    await dispatchTouch('touchStart', startPoints, timestamp);
    for (let step = 1; step <= MOVE_EVENT_COUNT; step++) {
      const points = startPoints.map((startPoint, index) =>
        interpolatePoint(startPoint, endPoints[index], step / MOVE_EVENT_COUNT),
      );
      timestamp += MOVE_INTERVAL_SECONDS;
      await dispatchTouch('touchMove', points, timestamp);
    }
    await dispatchTouch('touchEnd', [], timestamp + restSeconds);
  }

  // The events are queued together, so that load cannot turn a tap into a long press.
  async function tapPoint(point) {
    await Promise.all([dispatchTouch('touchStart', [point]), dispatchTouch('touchEnd', [])]);
  }

  return {
    tapPoint,
    doubleTapPoint: (point) => Promise.all([tapPoint(point), tapPoint(point)]),
    dragFinger: (from, to) => moveFingers([from], [to]),
    flickFinger: (from, to) => moveFingers([from], [to], 0),

    /** Moves two fingers symmetrically around `center`. */
    pinchFingers(center, startDistance, endDistance) {
      const getFingers = (distance) => [
        { x: center.x - distance / 2, y: center.y },
        { x: center.x + distance / 2, y: center.y },
      ];
      return moveFingers(getFingers(startDistance), getFingers(endDistance));
    },
  };
}
