import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { fakeDevice, flushPromises } from '../../../test/audio/fakeDevice';
import { setUpSession, speakSentence } from '../../../test/simultaneousSession';
import type { RootScreenProps } from '../../navigation/types';
import { startListening } from '../../stores/simultaneousStore';
import { resetUserStores } from '../../stores/userStores';
import { SimultaneousScreen } from './SimultaneousScreen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));

async function renderScreen() {
  const props = { navigation: { goBack: jest.fn() } } as unknown as RootScreenProps<'Simultaneous'>;
  render(<SimultaneousScreen {...props} />);
  await act(flushPromises);
}

beforeEach(setUpSession);

afterEach(async () => {
  await act(async () => resetUserStores());
});

test('opening the screen captures nothing, and explains how a video is heard', async () => {
  await renderScreen();
  expect(screen.getByText(/A video is heard through the microphone/)).toBeTruthy();
  expect(fakeDevice.isRecording).toBe(false);
});

test('a sentence appears with its translation', async () => {
  await renderScreen();
  await act(startListening);
  await act(speakSentence);
  expect(screen.getByText(/문장 1\./)).toBeTruthy();
  expect(screen.getByText('Sentence 1.')).toBeTruthy();
});

test('the voice asks for earphones until they are connected', async () => {
  await renderScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Voice off' }));
  expect(screen.getByText(/Connect earphones/)).toBeTruthy();

  act(() => fakeDevice.setEarphones(true));
  expect(screen.queryByText(/Connect earphones/)).toBeNull();
});

test('a denied microphone links to the settings', async () => {
  fakeDevice.isPermissionGranted = false;
  await renderScreen();
  await act(startListening);
  expect(screen.getByRole('button', { name: /settings/i })).toBeTruthy();
});

test('leaving the screen releases the microphone', async () => {
  await renderScreen();
  await act(startListening);
  screen.unmount();
  await flushPromises();
  expect(fakeDevice.isRecording).toBe(false);
});
