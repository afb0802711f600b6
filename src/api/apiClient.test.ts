import { createErrorReply, installFakeHttp, type Reply } from '../../test/fakeHttp';
import { sessionEndings } from './accessToken';
import { loadCredentials, saveCredentials } from './credentials';
import { getMe } from './generated';

const REFRESH_ROUTE = 'POST /auth/refresh';
const NEW_TOKEN_REPLY = { status: 200, body: { token: 'new' } };

const onSessionEnding = jest.fn();
sessionEndings.subscribe(onSessionEnding);

function createToken(expiresAt: number): string {
  return `header.${btoa(JSON.stringify({ exp: expiresAt / 1000 }))}.signature`;
}

/** A server that accepts only the token "new". */
function installServer(getRefreshReply: () => Reply | Promise<Reply> = () => NEW_TOKEN_REPLY) {
  return installFakeHttp(({ route, token }) => {
    if (route === REFRESH_ROUTE) {
      return getRefreshReply();
    }
    return token === 'new' ? { status: 200, body: { id: 'a' } } : createErrorReply(401, 'invalid_token');
  });
}

beforeEach(async () => {
  onSessionEnding.mockClear();
  await saveCredentials({ userId: 'a', token: 'old', refreshToken: 'refresh-a' });
});

test('a request carries the token and a 15 s timeout', async () => {
  const requests = installFakeHttp(() => ({ status: 200 }));

  await getMe();

  expect(requests).toEqual([{ route: 'GET /me', token: 'old', timeout: 15_000 }]);
});

test('concurrent 401s share one refresh', async () => {
  const requests = installServer();

  const responses = await Promise.all([getMe(), getMe(), getMe()]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(requests.filter(({ route }) => route === REFRESH_ROUTE)).toHaveLength(1);
});

test('the refreshed token is saved', async () => {
  installServer();

  await getMe();

  expect(await loadCredentials()).toEqual({ userId: 'a', token: 'new', refreshToken: 'refresh-a' });
});

test('an expired token is refreshed before the request', async () => {
  await saveCredentials({ userId: 'a', token: createToken(Date.now() - 1000), refreshToken: 'refresh-a' });
  const requests = installServer();

  await getMe();

  expect(requests.map(({ route }) => route)).toEqual([REFRESH_ROUTE, 'GET /me']);
});

test('a device clock that runs ahead causes one refresh, not one per request', async () => {
  const token = createToken(Date.now() - 1000);
  await saveCredentials({ userId: 'a', token, refreshToken: 'refresh-a' });
  const requests = installFakeHttp(() => ({ status: 200, body: { token } }));

  await getMe();
  await getMe();

  expect(requests.map(({ route }) => route)).toEqual([REFRESH_ROUTE, 'GET /me', 'GET /me']);
});

test('a request is repeated only once', async () => {
  const requests = installServer(() => ({ status: 200, body: { token: 'also-refused' } }));

  await expect(getMe()).rejects.toMatchObject({ code: 'invalid_token', status: 401 });

  expect(requests).toHaveLength(3);
  expect(onSessionEnding).not.toHaveBeenCalled();
});

test.each([
  ['invalid_token', false],
  ['account_deleted', true],
])('a refresh refused with %s ends the session', async (code, isAccountDeleted) => {
  installServer(() => createErrorReply(401, code));

  await expect(getMe()).rejects.toMatchObject({ code });

  expect(onSessionEnding.mock.calls).toEqual([[{ userId: 'a', isAccountDeleted }]]);
});

test.each<Reply>(['network', 'timeout', createErrorReply(503, 'server_unavailable')])(
  'a refresh that fails with %j keeps the session',
  async (reply) => {
    installServer(() => reply);

    await expect(getMe()).rejects.toThrow();

    expect(onSessionEnding).not.toHaveBeenCalled();
  },
);

test('a request is not repeated on behalf of the next account', async () => {
  const requests = installServer(async () => {
    await saveCredentials({ userId: 'b', token: 'token-b', refreshToken: 'refresh-b' });
    return NEW_TOKEN_REPLY;
  });

  await expect(getMe()).rejects.toMatchObject({ code: 'canceled' });

  expect(requests).toHaveLength(2);
  expect(await loadCredentials()).toMatchObject({ userId: 'b', token: 'token-b' });
});

test.each<[Reply, string]>([
  ['network', 'network'],
  ['timeout', 'timeout'],
  [createErrorReply(429, 'rate_limited'), 'rate_limited'],
  [{ status: 502, body: '<html>Bad Gateway</html>' }, 'unknown'],
])('the reply %j rejects with the code %s', async (reply, code) => {
  installFakeHttp(() => reply);

  await expect(getMe()).rejects.toMatchObject({ code });
});
