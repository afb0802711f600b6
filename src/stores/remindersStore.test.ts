import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';
import { AppState } from 'react-native';

import { notificationSystem } from '../../test/fakeNotifee';
import { buildDateMemory, buildMemory } from '../../test/syncRecords';
import { getTimeZone } from '../services/reminders/timeZone';
import type { Memory, MemoryDate } from '../services/sync/records';
import { useConnectivityStore } from './connectivityStore';
import { deleteMemory } from './memoriesStore';
import { useRemindersStore } from './remindersStore';
import { createRecords, updateRecord } from './syncStore';
import { loadUserStores, resetUserStores, wipeUserData } from './userStores';

jest.mock('../services/reminders/timeZone', () => ({ getTimeZone: jest.fn(() => 'Asia/Seoul') }));

const USER_ID = 'user';

/** Lets the store's queued work finish, without moving the clock. */
async function flushTasks(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

async function saveMemories(...memories: Memory[]): Promise<Memory[]> {
  const records = await createRecords('memories', memories);
  await flushTasks();
  return records;
}

async function enterForeground(): Promise<void> {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
  await flushTasks();
}

function listTriggerTimes(): number[] {
  return notificationSystem.pending.map(({ trigger }) => trigger.timestamp).sort((a, b) => a - b);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T14:00+09:00') });
  jest.clearAllMocks();
  jest.mocked(getTimeZone).mockReturnValue('Asia/Seoul');
  Object.assign(notificationSystem, { pending: [], isAuthorized: false, willAuthorize: true });
  useConnectivityStore.setState({ isOnline: false });
  await loadUserStores(USER_ID);
  await flushTasks();
});

afterEach(() => {
  resetUserStores();
  jest.useRealTimers();
});

test('a birthday on May 3 sets Notifee triggers for 09:00 on May 2 and 3', async () => {
  const [{ id }] = await saveMemories(buildDateMemory());

  expect(jest.mocked(notifee.createTriggerNotification).mock.calls.slice(0, 2)).toEqual(
    [
      ['2027-05-02', 'Sister’s birthday is tomorrow'],
      ['2027-05-03', 'Sister’s birthday is today'],
    ].map(([day, title]) => [
      expect.objectContaining({
        id: `${id}/${day}`,
        title,
        android: expect.objectContaining({ channelId: 'reminders', pressAction: { id: 'default' } }),
      }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse(`${day}T09:00+09:00`),
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ]),
  );
});

test('a lunar birthday is scheduled on its solar days', async () => {
  await saveMemories(buildDateMemory({ calendar: 'koreanLunar', month: 1, day: 15 }));

  const expectedDays = ['2027-02-20', '2027-02-21', '2028-02-09', '2028-02-10'];
  expect(listTriggerTimes().slice(0, 4)).toEqual(expectedDays.map((day) => Date.parse(`${day}T09:00+09:00`)));
});

test('a correction to May 4 cancels the reminders for May 3', async () => {
  const oneOffDate: Partial<MemoryDate> = { year: 2027 };
  const [memory] = await saveMemories(buildDateMemory(oneOffDate, { recurring: false }));

  await updateRecord('memories', memory, { date: buildDateMemory({ ...oneOffDate, day: 4 }).date });
  await flushTasks();

  expect(notificationSystem.pending.map(({ notification: { id, title } }) => [id, title])).toEqual([
    [`${memory.id}/2027-05-03`, 'Sister’s birthday is tomorrow'],
    [`${memory.id}/2027-05-04`, 'Sister’s birthday is today'],
  ]);
});

test('deleting a date cancels its reminders', async () => {
  const [memory] = await saveMemories(buildDateMemory());

  await deleteMemory(memory);
  await flushTasks();

  expect(notificationSystem.pending).toEqual([]);
});

test('with 40 dates, a nearer one still fits the limit of the system', async () => {
  await saveMemories(
    ...Array.from({ length: 40 }, (_value, index) => buildDateMemory({ month: 3 + (index % 10) })),
  );

  await saveMemories(buildDateMemory({ month: 1, day: 20 }));

  expect(listTriggerTimes()).toHaveLength(48);
  expect(listTriggerTimes()[0]).toBe(Date.parse('2027-01-19T09:00+09:00'));
});

test('returning to the app schedules nothing twice', async () => {
  await saveMemories(buildDateMemory());
  jest.mocked(notifee.createTriggerNotification).mockClear();

  await enterForeground();

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('a time zone change moves the reminders to 09:00 in the new zone', async () => {
  await saveMemories(buildDateMemory());

  jest.mocked(getTimeZone).mockReturnValue('Asia/Kathmandu');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listTriggerTimes()[0]).toBe(Date.parse('2027-05-02T09:00+05:45'));
});

test('a start of the app restores the reminders that the system lost', async () => {
  await saveMemories(buildDateMemory());
  resetUserStores();
  notificationSystem.pending = [];

  await loadUserStores(USER_ID);
  await flushTasks();

  expect(listTriggerTimes()[0]).toBe(Date.parse('2027-05-02T09:00+09:00'));
});

test('permission is requested for the first date, not for a fact', async () => {
  await saveMemories(buildMemory());
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  await saveMemories(buildDateMemory());

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

describe('after a denial', () => {
  beforeEach(async () => {
    notificationSystem.willAuthorize = false;
    await saveMemories(buildDateMemory());
  });

  test('the status says so, and the prompt is not repeated', async () => {
    await enterForeground();

    expect(useRemindersStore.getState().status).toBe('denied');
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a grant in the settings applies on return', async () => {
    notificationSystem.isAuthorized = true;

    await enterForeground();

    expect(useRemindersStore.getState().status).toBe('scheduled');
    expect(listTriggerTimes()[0]).toBe(Date.parse('2027-05-02T09:00+09:00'));
  });
});

test('a failure to schedule is reported', async () => {
  jest.mocked(notifee.createTriggerNotification).mockRejectedValueOnce(new Error('native failure'));

  await saveMemories(buildDateMemory());

  expect(useRemindersStore.getState().status).toBe('failed');
});

test('wiping the account cancels its reminders', async () => {
  await saveMemories(buildDateMemory());

  resetUserStores();
  await wipeUserData(USER_ID);
  await flushTasks();

  expect(notificationSystem.pending).toEqual([]);
});

test('pressing a reminder leaves a draft for the companion', async () => {
  await saveMemories(buildDateMemory());
  const [{ notification }] = notificationSystem.pending;

  notificationSystem.eventListeners.forEach((listener) =>
    listener({ type: EventType.PRESS, detail: { notification } }),
  );

  expect(useRemindersStore.getState().pendingDraft).toBe(
    'Help me write a message for this day: Sister’s birthday',
  );
});
