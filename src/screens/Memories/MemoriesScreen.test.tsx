import { NavigationContainer, useRoute } from '@react-navigation/native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { notificationSystem } from '../../../test/fakeNotifee';
import { buildDateMemory } from '../../../test/syncRecords';
import type { RootStackParamList, TabParamList, TabScreenProps } from '../../navigation/types';
import { useReminderNavigation } from '../../navigation/useReminderNavigation';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { useRemindersStore } from '../../stores/remindersStore';
import { createRecords } from '../../stores/syncStore';
import { loadUserStores, resetUserStores } from '../../stores/userStores';
import { MemoriesScreen } from './MemoriesScreen';

jest.mock('../../services/reminders/timeZone', () => ({ getTimeZone: () => 'Asia/Seoul' }));

const Stack = createStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function DraftText() {
  return <Text>{useRoute<TabScreenProps<'Companion'>['route']>().params?.draft}</Text>;
}

function Tabs() {
  useReminderNavigation();
  return (
    <Tab.Navigator>
      <Tab.Screen name="Interpret">{() => null}</Tab.Screen>
      <Tab.Screen name="Companion" component={DraftText} />
    </Tab.Navigator>
  );
}

async function advanceClock(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

async function renderMemories(): Promise<void> {
  render(
    <NavigationContainer initialState={{ index: 1, routes: [{ name: 'Tabs' }, { name: 'Memories' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Memories" component={MemoriesScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await advanceClock();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T14:00+09:00') });
  Object.assign(notificationSystem, { pending: [], isAuthorized: false, willAuthorize: true });
  useConnectivityStore.setState({ isOnline: false });
  await loadUserStores('user');
});

afterEach(async () => {
  await act(async () => resetUserStores());
  jest.useRealTimers();
});

test('a date from the editor shows its countdown and its reminders', async () => {
  await renderMemories();

  fireEvent.press(screen.getByRole('button', { name: 'Add a memory' }));
  fireEvent.changeText(screen.getByLabelText('What is the occasion?'), 'Sister’s birthday');
  fireEvent.changeText(screen.getByLabelText('Month'), '5');
  fireEvent.changeText(screen.getByLabelText('Day'), '3');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceClock();
  await advanceClock();

  expect(screen.getByText(/In 112 days · Every year/)).toBeTruthy();
  expect(screen.getByText(/Reminders on May 2 and May 3 at 9:00/)).toBeTruthy();
});

test('a denied permission is shown, and no reminder is promised', async () => {
  notificationSystem.willAuthorize = false;
  await createRecords('memories', [buildDateMemory()]);

  await renderMemories();

  expect(screen.getByText(/Notifications are off/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
  expect(screen.queryByText(/Reminders on/)).toBeNull();
});

test('a pressed reminder opens the companion with its draft', async () => {
  await renderMemories();

  act(() => useRemindersStore.setState({ pendingDraft: 'Help me write' }));
  await advanceClock();

  expect(screen.getByText('Help me write')).toBeTruthy();
});

test('a reminder that launched the app opens the companion', async () => {
  useRemindersStore.setState({ pendingDraft: 'Help me write' });

  await renderMemories();

  expect(screen.getByText('Help me write')).toBeTruthy();
});
