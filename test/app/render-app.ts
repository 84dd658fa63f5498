import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createElement } from 'react';

import { Whichdoor } from '@/Whichdoor';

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

/** Starts the whole app on `phone`, replacing any instance that is running there without a UI. */
export async function renderApp(phone) {
  phone.killApp();
  render(createElement(Whichdoor, { services: phone.services }));
  await advanceAppTime();
}

export function openRoute(href) {
  return performAction(() => router.navigate(href));
}

export function pressButton(name) {
  const button = screen.getByRole('button', { name });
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
