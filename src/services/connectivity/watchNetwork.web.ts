import type { WatchNetwork } from './types';

// In Chromium, NetInfo follows `navigator.connection` and ignores the online and offline events.
export const watchNetwork: WatchNetwork = (listener) => {
  const reportState = () => listener(navigator.onLine);
  reportState();
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);
  return () => {
    window.removeEventListener('online', reportState);
    window.removeEventListener('offline', reportState);
  };
};
