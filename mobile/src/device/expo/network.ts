import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from '../services';

export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected ?? true));
    return () => subscription.remove();
  },
};
