import { getAccessToken, invalidateAccessToken } from './accessToken';
import { getApiUrl } from './apiClient';

const PROTOCOL = 'maju.v1';
const INVALID_TOKEN_CLOSE_CODE = 4401;
const ACCOUNT_DELETED_CLOSE_CODE = 4410;

/**
 * Opens a WebSocket as the current user and returns it while it is still connecting.
 * Browsers cannot set headers on a socket, so the token travels as the second subprotocol.
 */
export async function openSocket(path: string): Promise<WebSocket> {
  const token = await getAccessToken();
  const socket = new WebSocket(getApiUrl(path).replace(/^http/, 'ws'), [PROTOCOL, token]);
  socket.binaryType = 'arraybuffer';
  socket.addEventListener('close', ({ code }) => {
    if (code === INVALID_TOKEN_CLOSE_CODE || code === ACCOUNT_DELETED_CLOSE_CODE) {
      invalidateAccessToken(token);
      // The refresh renews the token or ends the session; a network failure changes nothing.
      getAccessToken().catch(() => undefined);
    }
  });
  return socket;
}
