import NetInfo from '@react-native-community/netinfo';

import type { WatchNetwork } from './types';

export const watchNetwork: WatchNetwork = (listener) => {
  // Reachability would probe a third-party host, and a server on a closed network works without it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
};
