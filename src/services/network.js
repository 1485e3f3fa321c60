import { addNetworkStateListener } from 'expo-network';

export default {
  /** Calls `listener(isConnected)` after each network change. Returns a function that unsubscribes. */
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
};
