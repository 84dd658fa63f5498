import { render } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createElement } from 'react';

import { Whichdoor } from '@/Whichdoor';

import { advanceAppTime, performAction } from './interactions';

/** Starts the whole app on `phone`, replacing any instance that is running there without a UI. */
export async function renderApp(phone) {
  phone.killApp();
  render(createElement(Whichdoor, { services: phone.services }));
  await advanceAppTime();
}

export function openRoute(href) {
  return performAction(() => router.navigate(href));
}
