import { create } from 'zustand';

import { watchNetwork } from '../services/connectivity/watchNetwork';

interface ConnectivityState {
  isOnline: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({ isOnline: true }));

/** Follows the device's network connection. Returns the function that stops it. */
export function watchConnectivity(): () => void {
  return watchNetwork((isOnline) => useConnectivityStore.setState({ isOnline }));
}

/** Calls `listener` each time the connection returns. Returns the function that unsubscribes it. */
export function subscribeToReconnection(listener: () => void): () => void {
  return useConnectivityStore.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) {
      listener();
    }
  });
}
