import { fetch } from 'expo/fetch';

import { installFakeHttp } from '../../test/fakeHttp';
import { saveCredentials } from './credentials';
import { fetchStream, type StreamResponse } from './fetchStream';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const fetchMock = jest.mocked(fetch);

function createResponse(status: number, body = ''): StreamResponse {
  return { status, ok: status < 400, text: async () => body } as StreamResponse;
}

beforeEach(async () => {
  fetchMock.mockReset();
  installFakeHttp(() => ({ status: 200, body: { token: 'new' } }));
  await saveCredentials({ userId: 'a', token: 'old', refreshToken: 'refresh' });
});

afterEach(() => jest.useRealTimers());

test('a 401 is repeated with a refreshed token', async () => {
  fetchMock.mockResolvedValueOnce(createResponse(401)).mockResolvedValueOnce(createResponse(200));

  await fetchStream('/stream');

  expect(fetchMock.mock.calls.map(([, request]) => request?.headers)).toEqual([
    { Authorization: 'Bearer old' },
    { Authorization: 'Bearer new' },
  ]);
});

test("an error status rejects with the server's code", async () => {
  fetchMock.mockResolvedValue(createResponse(429, '{"code":"rate_limited"}'));

  await expect(fetchStream('/stream')).rejects.toMatchObject({ code: 'rate_limited', status: 429 });
});

test('a request without response headers times out after 15 s', async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(
    (_url, request) => new Promise((_resolve, reject) => request?.signal?.addEventListener('abort', reject)),
  );

  const assertion = expect(fetchStream('/stream')).rejects.toMatchObject({ code: 'timeout' });
  await jest.advanceTimersByTimeAsync(15_000);

  await assertion;
});
