import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { flushPromises } from '../../../test/audio/fakeDevice';
import { buildRoom, buildUtterance } from '../../../test/rooms/builders';
import { FakeRoomSocket } from '../../../test/rooms/FakeRoomSocket';
import type { RoomResponse, RoomUtterance } from '../../api/generated';
import { openSocket } from '../../api/openSocket';
import type { RootStackParamList } from '../../navigation/types';
import { useCapabilitiesStore } from '../../stores/capabilitiesStore';
import { loadUserStores, resetUserStores } from '../../stores/userStores';
import { RoomScreen } from './RoomScreen';

jest.mock('../../api/generated');
jest.mock('../../api/openSocket');
jest.mock('expo-keep-awake');

const Stack = createStackNavigator<RootStackParamList>();

async function renderRoom(
  userId: string,
  fields: Partial<RoomResponse> = {},
  utterances: RoomUtterance[] = [],
) {
  const socket = new FakeRoomSocket();
  jest.mocked(openSocket).mockResolvedValue(socket as unknown as WebSocket);
  await loadUserStores(userId);
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Room" component={RoomScreen} initialParams={{ roomId: 'room' }} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => {
    await flushPromises();
    socket.receive(
      { type: 'participants', room: buildRoom(fields) },
      { type: 'backlog', utterances },
      { type: 'ready' },
    );
    await flushPromises();
  });
  return socket;
}

afterEach(() => act(resetUserStores));

describe('RoomScreen', () => {
  it('shows the translation with its original', async () => {
    await renderRoom('member', {}, [buildUtterance()]);
    expect(await screen.findByText('The crane starts moving at ten.')).toBeTruthy();
    expect(screen.getByText('크레인은 열 시에 움직입니다.')).toBeTruthy();
  });

  it('marks a line that has no translation', async () => {
    await renderRoom('member', {}, [buildUtterance({ translations: {} })]);
    expect(await screen.findByText('Not translated')).toBeTruthy();
  });

  it('offers Plus to the host of a free room', async () => {
    await renderRoom('host');
    fireEvent.press(screen.getByRole('button', { name: 'Files' }));
    expect(await screen.findByRole('button', { name: 'Upgrade to Plus' })).toBeTruthy();
  });

  it('offers no call when the server has none', async () => {
    await renderRoom('host');
    expect(screen.getByRole('button', { name: 'Video meeting' })).toBeTruthy();

    const features = { songs: true, calls: false, email: true, billing: true };
    act(() => useCapabilitiesStore.setState({ capabilities: { languages: {}, features } }));

    expect(screen.queryByRole('button', { name: /Voice call|Video meeting/ })).toBeNull();
  });

  it('sells a member nothing', async () => {
    await renderRoom('member');
    fireEvent.press(screen.getByRole('button', { name: 'Files' }));
    expect(await screen.findByText(/Only the host’s plan counts/)).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Upgrade to Plus' })).toBeNull();
  });

  it('gives a lecture’s listener a composer and no microphone', async () => {
    await renderRoom('member', { type: 'lecture' });
    expect(screen.getByLabelText('Ask a question')).toBeTruthy();
    expect(screen.queryByRole('button', { name: /Hold to talk|Start the lecture/ })).toBeNull();
  });

  it('shows "No connection" while it reconnects', async () => {
    const socket = await renderRoom('member');
    act(() => socket.closeFromServer());
    expect(screen.getByText('No connection')).toBeTruthy();
  });
});
