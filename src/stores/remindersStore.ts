import { useMemo } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';

import { i18n } from '../i18n/i18n';
import { loadCalendars, SOLAR_CALENDAR, type Calendars } from '../services/reminders/calendars';
import { getLocalDay, type EpochDay } from '../services/reminders/epochDays';
import { notifications } from '../services/reminders/notifications';
import { isDateMemory, listNextOccurrences, type DateOccurrence } from '../services/reminders/occurrences';
import { createNotification } from '../services/reminders/reminderText';
import { computeSchedule, type Reminder } from '../services/reminders/schedule';
import { getTimeZone } from '../services/reminders/timeZone';
import { DEVICE_OWNER } from '../services/storage/deviceStorage';
import { createStoredValue } from '../services/storage/storedValue';
import { createSerialQueue } from '../utils/createSerialQueue';
import { subscribeToReconnection } from './connectivityStore';
import { usePreferencesStore } from './preferencesStore';
import { selectRecords, useRecords, useSyncStore } from './syncStore';
import { registerUserStore } from './userStores';

/** Nothing announces midnight or a time zone change to a running app. */
const CLOCK_CHECK_INTERVAL_MS = 60_000;

interface RemindersState {
  today: EpochDay;
  timeZone: string;
  calendars: Calendars;
  status: 'idle' | 'scheduled' | 'denied' | 'failed';
  /** What the system will show. It is empty unless `status` is 'scheduled'. */
  reminders: readonly Reminder[];
  /** The draft of a pressed notification, until the navigator has opened the companion with it. */
  pendingDraft: string | null;
}

function readClock(): Pick<RemindersState, 'today' | 'timeZone'> {
  const timeZone = getTimeZone();
  return { today: getLocalDay(Date.now(), timeZone), timeZone };
}

export const useRemindersStore = create<RemindersState>(() => ({
  ...readClock(),
  calendars: SOLAR_CALENDAR,
  status: 'idle',
  reminders: [],
  pendingDraft: null,
}));

// Android reports "denied" before the first request too, so the app remembers that it has asked.
const storedHasRequested = createStoredValue('hasRequestedNotifications', {
  version: 1,
  schema: z.boolean(),
});
const enqueue = createSerialQueue();
let subscriptions: (() => void)[] = [];

/** Returns each date's next occurrence, nearest first. */
export function useDateOccurrences(): DateOccurrence[] {
  const memories = useRecords('memories');
  const today = useRemindersStore((state) => state.today);
  const calendars = useRemindersStore((state) => state.calendars);
  return useMemo(() => listNextOccurrences(memories ?? [], today, calendars), [memories, today, calendars]);
}

/** Brings the system's notifications in line with the current memories, clock and language. It never rejects. */
export function reconcileReminders(): Promise<void> {
  return enqueue(scheduleReminders).catch(() =>
    useRemindersStore.setState({ status: 'failed', reminders: [] }),
  );
}

async function scheduleReminders(): Promise<void> {
  const memories = selectRecords(useSyncStore.getState(), 'memories')?.filter(isDateMemory);
  if (!memories) {
    return;
  }
  const clock = readClock();
  useRemindersStore.setState(clock);
  const calendars = await loadCalendars(memories.map(({ date }) => date.calendar));
  useRemindersStore.setState({ calendars });

  if (!notifications.isSupported) {
    useRemindersStore.setState({ status: 'idle' });
    return;
  }
  const isPermitted = memories.length === 0 || (await ensurePermission());
  const reminders = isPermitted ? computeSchedule({ memories, calendars, now: Date.now(), ...clock }) : [];
  await notifications.replaceScheduled(reminders.map(createNotification), i18n.t('memories.dates'));
  useRemindersStore.setState({ status: isPermitted ? 'scheduled' : 'denied', reminders });
}

/** Shows the system's prompt once per installation. */
async function ensurePermission(): Promise<boolean> {
  if (await notifications.hasPermission()) {
    return true;
  }
  if (AppState.currentState === 'background' || (await storedHasRequested.read(DEVICE_OWNER))) {
    return false;
  }
  const isGranted = await notifications.requestPermission();
  await storedHasRequested.write(DEVICE_OWNER, true);
  return isGranted;
}

function reconcileIfClockChanged(): void {
  const { today, timeZone } = useRemindersStore.getState();
  const clock = readClock();
  if (clock.today !== today || clock.timeZone !== timeZone) {
    void reconcileReminders();
  }
}

function startReminders(): void {
  stopReminders();
  const appState = AppState.addEventListener(
    'change',
    (status) => status === 'active' && reconcileReminders(),
  );
  const clockTimer = setInterval(reconcileIfClockChanged, CLOCK_CHECK_INTERVAL_MS);
  subscriptions = [
    () => appState.remove(),
    () => clearInterval(clockTimer),
    // A browser that was offline could not download a lunar calendar.
    subscribeToReconnection(reconcileReminders),
    usePreferencesStore.subscribe(reconcileReminders),
    useSyncStore.subscribe((state, previous) => {
      if (selectRecords(state, 'memories') !== selectRecords(previous, 'memories')) {
        void reconcileReminders();
      }
    }),
  ];
  void reconcileReminders();
}

function stopReminders(): void {
  subscriptions.forEach((unsubscribe) => unsubscribe());
  subscriptions = [];
  useRemindersStore.setState({ status: 'idle', reminders: [] });
}

notifications.listenForPresses((pendingDraft) => useRemindersStore.setState({ pendingDraft }));

registerUserStore({
  load: startReminders,
  reset: stopReminders,
  async wipe() {
    await enqueue(notifications.cancelAll);
    // After a change of account, the new account's reminders were cancelled with the old one's.
    void reconcileReminders();
  },
});
