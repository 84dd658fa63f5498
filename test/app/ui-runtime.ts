import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

function createRemoteFunction(original) {
  function throwOnCall() {
    throw new Error(`The non-worklet function "${original.name}" was called on the UI runtime.`);
  }
  return Object.assign(throwOnCall, { original });
}

function copyFunction(original) {
  if (original === scheduleOnRN) return (remote, ...args) => scheduleOnRN(remote.original, ...args);
  if (!original.__initData) return createRemoteFunction(original);

  const { code, location } = original.__initData;
  if (location.includes('node_modules')) return original;
  const worklet = new Function(`return (${code});`)();
  return worklet.bind({ __closure: copyToUiRuntime(original.__closure) });
}

/**
 * Copies `value` as react-native-worklets does on a phone: a worklet is rebuilt from its compiled
 * source and captured closure, and any other function throws. Jest and browsers skip this step.
 */
export function copyToUiRuntime(value) {
  if (typeof value === 'function') return copyFunction(value);
  if (value === null || typeof value !== 'object' || isSharedValue(value)) return value;
  if (Array.isArray(value)) return value.map(copyToUiRuntime);
  const entries = Object.entries(value).map(([key, item]) => [key, copyToUiRuntime(item)]);
  return Object.fromEntries(entries);
}

/** Sends `events` to the gesture with `testId`, whose callbacks run as on the UI runtime. */
export function fireGesture(testId, events) {
  const gesture = getByGestureTestId(testId);
  const { handlers } = gesture;
  gesture.handlers = copyToUiRuntime(handlers);
  try {
    fireGestureHandler(gesture, events);
  } finally {
    gesture.handlers = handlers;
  }
}
