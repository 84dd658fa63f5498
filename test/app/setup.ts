import { format } from 'node:util';

import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@/global.css', () => ({}));
jest.mock('@/routes', () => jest.requireActual('./route-context'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'whichdoor', version: '1.0.0' } },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fake-image-manipulator'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// Reanimated's useScrollOffset needs a view tag, which React Native's ScrollView mock lacks.
ScrollView.prototype.getScrollableNode = () => 1;

const START_TIME = new Date('2027-03-10T15:00:00Z');
let consoleMessages = [];

for (const level of ['log', 'warn', 'error']) {
  console[level] = (...args) => consoleMessages.push(format(...args));
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

afterEach(() => {
  jest.clearAllTimers();
  const unexpectedMessages = consoleMessages;
  consoleMessages = [];
  expect(unexpectedMessages).toEqual([]);
});
