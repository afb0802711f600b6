import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

interface ConnectivityState {
  isOnline: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({ isOnline: true }));

/** Follows the device's network connection. Returns the function that stops it. */
export function watchConnectivity(): () => void {
  // Reachability would probe a third-party host, and a server on a closed network works without it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    useConnectivityStore.setState({ isOnline: isConnected !== false });
  });
}

/** Calls `listener` each time the connection returns. Returns the function that unsubscribes it. */
export function subscribeToReconnection(listener: () => void): () => void {
  return useConnectivityStore.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) {
      listener();
    }
  });
}
