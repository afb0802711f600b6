export interface ReminderNotification {
  id: string;
  timestamp: number;
  title: string;
  body: string;
  /** The text that a press puts into the companion's composer. */
  draft: string;
}

export interface Notifications {
  /** False in browsers, which cannot show a notification while the page is closed. */
  isSupported: boolean;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Makes `notifications` the only scheduled ones, and leaves those that are already right untouched. */
  replaceScheduled(notifications: readonly ReminderNotification[], channelName: string): Promise<void>;
  /** Removes the scheduled notifications and those on display. */
  cancelAll(): Promise<void>;
  /** Call once, at startup. It also reports the press that launched the app. */
  listenForPresses(listener: (draft: string) => void): void;
}
