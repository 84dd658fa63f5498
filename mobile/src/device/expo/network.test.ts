import { addNetworkStateListener } from 'expo-network';

import { expoNetworkMonitor } from './network';

jest.mock('expo-network');

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('the network state %j is reported as isConnected=%s', (state, expected) => {
  const listener = jest.fn();
  expoNetworkMonitor.subscribe(listener);

  addNetworkStateListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  addNetworkStateListener.mockReturnValue(subscription);

  expoNetworkMonitor.subscribe(jest.fn())();

  expect(subscription.remove).toHaveBeenCalled();
});
