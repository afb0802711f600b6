import { ApiError } from '../api/ApiError';
import { extractMemories } from '../api/generated';
import { flushExtraction, PAUSE_DELAY_MS, RETRY_DELAY_MS, scheduleExtraction } from './memoryExtraction';
import { synchronize } from './syncStore';
import { resetUserStores } from './userStores';

jest.mock('../api/generated', () => ({ extractMemories: jest.fn() }));
jest.mock('./syncStore', () => ({ synchronize: jest.fn() }));

const extractMemoriesMock = extractMemories as jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  resetUserStores();
  extractMemoriesMock.mockResolvedValue({ data: { hasMore: false } });
});

test('extracts once after the chat pauses, then pulls the memories', async () => {
  scheduleExtraction();
  scheduleExtraction();

  await jest.advanceTimersByTimeAsync(PAUSE_DELAY_MS);

  expect(extractMemoriesMock).toHaveBeenCalledTimes(1);
  expect(synchronize).toHaveBeenCalledTimes(1);
});

test('extracts at once when the chat is left', () => {
  scheduleExtraction();

  flushExtraction();

  expect(extractMemoriesMock).toHaveBeenCalledTimes(1);
});

test('continues while unread messages remain', async () => {
  extractMemoriesMock.mockResolvedValueOnce({ data: { hasMore: true } });
  scheduleExtraction();

  await jest.advanceTimersByTimeAsync(PAUSE_DELAY_MS);

  expect(extractMemoriesMock).toHaveBeenCalledTimes(2);
});

test('tries again after a timeout', async () => {
  extractMemoriesMock.mockRejectedValueOnce(new ApiError('engine_timeout', 504));
  scheduleExtraction();

  await jest.advanceTimersByTimeAsync(PAUSE_DELAY_MS + RETRY_DELAY_MS);

  expect(synchronize).toHaveBeenCalledTimes(1);
});
