import { installFakeHttp, type Reply } from '../../test/fakeHttp';
import { refreshMessages } from './chatStore';
import { startSession } from './sessionStore';
import {
  POLL_INTERVAL_MS,
  refreshSongs,
  submitSongDraft,
  updateSongDraft,
  useSongDraftStore,
  useSongsStore,
} from './songsStore';
import { resetUserStores } from './userStores';

jest.mock('./chatStore', () => ({ refreshMessages: jest.fn() }));

const PENDING_LIST: Reply = { status: 200, body: [{ id: 'a', state: 'pending' }] };
const READY_SONG: Reply = { status: 200, body: { id: 'a', state: 'ready' } };

function replyInOrder(...replies: Reply[]) {
  return installFakeHttp(() => replies.shift() ?? 'network');
}

beforeEach(async () => {
  replyInOrder();
  await startSession({ userId: 'a', token: 'token', refreshToken: 'refresh' });
  jest.useFakeTimers();
});

afterEach(() => {
  resetUserStores();
  jest.useRealTimers();
});

test('polls a pending song through a network failure, and stops when it is ready', async () => {
  const requests = replyInOrder(PENDING_LIST, 'network', READY_SONG);
  await refreshSongs();

  await jest.advanceTimersByTimeAsync(10 * POLL_INTERVAL_MS);

  expect(requests.map(({ route }) => route)).toEqual(['GET /songs', 'GET /songs/a', 'GET /songs/a']);
  expect(refreshMessages).toHaveBeenCalled();
});

test('drops a pending song that another device deleted', async () => {
  replyInOrder(PENDING_LIST, { status: 404, body: { code: 'not_found' } });
  await refreshSongs();

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(useSongsStore.getState().songs).toEqual([]);
});

test('keeps the lyrics when the request fails', async () => {
  updateSongDraft({ lyrics: 'La la la' });

  await expect(submitSongDraft('en')).rejects.toMatchObject({ code: 'network' });

  expect(useSongDraftStore.getState().lyrics).toBe('La la la');
});
