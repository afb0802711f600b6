import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { installFakeHttp } from '../../../test/fakeHttp';
import { useSessionStore } from '../../stores/sessionStore';
import { OnboardingScreen } from './OnboardingScreen';

function openAccuracyNotice(): void {
  render(<OnboardingScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

afterEach(() => jest.restoreAllMocks());

test('accepting the notice creates a guest', async () => {
  installFakeHttp(() => ({ status: 200, body: { userId: 'a', token: 'token', refreshToken: 'refresh' } }));
  openAccuracyNotice();

  fireEvent.press(screen.getByRole('button', { name: 'I understand' }));

  await waitFor(() => expect(useSessionStore.getState().userId).toBe('a'));
});

test("Android's back button returns to the languages", () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  openAccuracyNotice();

  act(() => void (addListener.mock.calls[0][1] as () => boolean)());

  expect(screen.getByText('Which language do you speak?')).toBeOnTheScreen();
});
