import { waitFor } from '@testing-library/react-native';

import { createErrorReply, installFakeHttp } from '../../test/fakeHttp';
import { sessionEndings } from './accessToken';
import { saveCredentials } from './credentials';
import { openSocket } from './openSocket';

const createSocket = jest.fn(() => new EventTarget());

function closeSocket(socket: WebSocket, code: number): void {
  socket.dispatchEvent(Object.assign(new Event('close'), { code }));
}

beforeEach(async () => {
  Object.assign(globalThis, { WebSocket: createSocket });
  installFakeHttp(() => ({ status: 200, body: { token: 'new' } }));
  await saveCredentials({ userId: 'a', token: 'old', refreshToken: 'refresh' });
});

test('the token is the second subprotocol', async () => {
  await openSocket('/socket');

  expect(createSocket).toHaveBeenLastCalledWith('wss://api.example.com/socket', ['maju.v1', 'old']);
});

test('after close code 4401 the next socket has a new token', async () => {
  closeSocket(await openSocket('/socket'), 4401);

  await openSocket('/socket');

  expect(createSocket).toHaveBeenLastCalledWith(expect.any(String), ['maju.v1', 'new']);
});

test('close code 4410 ends the session once the refresh confirms the deletion', async () => {
  installFakeHttp(() => createErrorReply(401, 'account_deleted'));
  const onSessionEnding = jest.fn();
  sessionEndings.subscribe(onSessionEnding);

  closeSocket(await openSocket('/socket'), 4410);

  await waitFor(() => expect(onSessionEnding).toHaveBeenCalledWith({ userId: 'a', isAccountDeleted: true }));
});
