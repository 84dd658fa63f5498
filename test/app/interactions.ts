import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './time';

/** Longer than every debounce and animation, and shorter than every timeout and retry delay. */
const SETTLE_DURATION_MS = 500;
const STEP_COUNT = 5;
const LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

/** React renders only when an `act` scope ends, so time advances in several scopes. */
export async function advanceAppTime(durationMs = SETTLE_DURATION_MS) {
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await act(() => advanceTime(durationMs / STEP_COUNT));
  }
}

export async function performAction(action) {
  await act(async () => action());
  await advanceAppTime();
}

export function pressButton(name, role = 'button') {
  const button = screen.getByRole(role, { name });
  return performAction(() => fireEvent.press(button));
}

export function typeText(label, text) {
  const input = screen.getByLabelText(label);
  return performAction(() => fireEvent.changeText(input, text));
}

/** Jest has no layout engine, so each view that listens for its layout gets a phone's size. */
export function emitLayout() {
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  return performAction(() => {
    for (const view of views) view.props.onLayout({ nativeEvent: { layout: LAYOUT } });
  });
}
