import { addNetworkStateListener } from 'expo-network';
import type { Network } from '../network';

export const deviceNetwork: Network = {
  fetch: (input, init) => fetch(input, init),
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
    return () => subscription.remove();
  },
};
