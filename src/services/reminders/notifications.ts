import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';

import { colors } from '../../constants/theme';
import type { Notifications, ReminderNotification } from './types';

const CHANNEL_ID = 'reminders';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** iOS reports a trigger's time in another form than it was given, so the data carries it for comparison. */
function isCurrent(scheduled: Notification, { id, title, body, timestamp }: ReminderNotification): boolean {
  return (
    scheduled.id === id &&
    scheduled.title === title &&
    scheduled.body === body &&
    scheduled.data?.timestamp === String(timestamp)
  );
}

async function scheduleNotification({
  id,
  title,
  body,
  draft,
  timestamp,
}: ReminderNotification): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { draft, timestamp: String(timestamp) },
      android: { channelId: CHANNEL_ID, color: colors.pink, pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An exact alarm is silently dropped without a permission that Android 14 denies by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export const notifications: Notifications = {
  isSupported: true,
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  cancelAll: () => notifee.cancelAllNotifications(),

  async replaceScheduled(reminders, channelName) {
    const scheduled = (await notifee.getTriggerNotifications()).map(({ notification }) => notification);
    const obsoleteIds = scheduled
      .filter((notification) => !reminders.some((reminder) => isCurrent(notification, reminder)))
      .flatMap(({ id }) => id ?? []);
    // Cancelling first keeps the count within the system's limit. An empty list would cancel everything.
    if (obsoleteIds.length > 0) {
      await notifee.cancelTriggerNotifications(obsoleteIds);
    }
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName, importance: AndroidImportance.HIGH });
    for (const reminder of reminders) {
      const isScheduled = scheduled.some((notification) => isCurrent(notification, reminder));
      // Notifee throws for a timestamp that has passed since the schedule was computed.
      if (!isScheduled && reminder.timestamp > Date.now()) {
        await scheduleNotification(reminder);
      }
    }
  },

  listenForPresses(listener) {
    function reportPress(notification: Notification | undefined): void {
      const draft = notification?.data?.draft;
      if (typeof draft === 'string') {
        listener(draft);
      }
    }

    async function handleEvent({ type, detail }: Event): Promise<void> {
      if (type === EventType.PRESS) {
        reportPress(detail.notification);
      }
    }

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
  },
};
