import type { Event, Notification, TimestampTrigger } from '@notifee/react-native';

const { AlarmType, TriggerType } = jest.requireActual('@notifee/react-native/dist/types/Trigger');
const { AuthorizationStatus, EventType } = jest.requireActual(
  '@notifee/react-native/dist/types/Notification',
);
const { AndroidImportance } = jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid');

/** Android's limit, the lower of the two systems'. */
const MAX_PENDING_COUNT = 50;

type Pending = { notification: Notification; trigger: TimestampTrigger };

/** The notification system's state, which tests read and set. */
export const notificationSystem = {
  pending: [] as Pending[],
  isAuthorized: false,
  /** The user's answer to the permission prompt. */
  willAuthorize: true,
  eventListeners: [] as ((event: Event) => void)[],
};

function getSettings() {
  const { AUTHORIZED, DENIED } = AuthorizationStatus;
  return { authorizationStatus: notificationSystem.isAuthorized ? AUTHORIZED : DENIED };
}

function removePending(ids: (string | undefined)[]): void {
  notificationSystem.pending = notificationSystem.pending.filter(
    ({ notification }) => !ids.includes(notification.id),
  );
}

export const notifeeModule = {
  __esModule: true,
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  default: {
    getNotificationSettings: async () => getSettings(),
    requestPermission: jest.fn(async () => {
      notificationSystem.isAuthorized = notificationSystem.willAuthorize;
      return getSettings();
    }),
    createChannel: jest.fn(async () => {}),
    getTriggerNotifications: async () => notificationSystem.pending,
    createTriggerNotification: jest.fn(async (notification: Notification, trigger: TimestampTrigger) => {
      removePending([notification.id]);
      if (trigger.timestamp <= Date.now() || notificationSystem.pending.length >= MAX_PENDING_COUNT) {
        throw new Error('trigger.timestamp has passed, or MAX_PENDING_COUNT is reached.');
      }
      notificationSystem.pending = [...notificationSystem.pending, { notification, trigger }];
    }),
    cancelTriggerNotifications: async (ids: string[]) => removePending(ids),
    cancelAllNotifications: async () => void (notificationSystem.pending = []),
    getInitialNotification: async () => null,
    onForegroundEvent: (listener: (event: Event) => void) => notificationSystem.eventListeners.push(listener),
    onBackgroundEvent: () => {},
  },
};
