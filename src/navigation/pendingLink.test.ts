import * as Linking from 'expo-linking';

import { pendingLink } from './pendingLink';

jest.mock('expo-linking', () => ({
  getInitialURL: async () => 'maju://launch',
  addEventListener: jest.fn(),
}));

test('the link that launched the app is followed once', async () => {
  expect([await pendingLink.take(), await pendingLink.take()]).toEqual(['maju://launch', null]);
});

test('a link that arrives during onboarding is kept', async () => {
  pendingLink.watch();
  const [[, onUrl]] = jest.mocked(Linking.addEventListener).mock.calls;

  onUrl({ url: 'maju://settings' });

  expect(await pendingLink.take()).toBe('maju://settings');
});
