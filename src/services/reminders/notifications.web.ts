import type { Notifications } from './types';

/** A browser cannot schedule notifications, so the Memories screen offers a calendar file instead. */
export const notifications: Notifications = {
  isSupported: false,
  hasPermission: async () => false,
  requestPermission: async () => false,
  replaceScheduled: async () => {},
  cancelAll: async () => {},
  listenForPresses: () => {},
};
