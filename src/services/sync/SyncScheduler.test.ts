import { SyncScheduler } from './SyncScheduler';

const POLL_INTERVAL_MS = 60_000;
const synchronize = jest.fn<Promise<void>, []>();
let isOnline: boolean;
let scheduler: SyncScheduler;

beforeEach(() => {
  jest.useFakeTimers();
  synchronize.mockReset().mockResolvedValue();
  isOnline = true;
  scheduler = new SyncScheduler({
    synchronize,
    canRun: () => isOnline,
    getPollIntervalMs: () => POLL_INTERVAL_MS,
  });
});

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
});

test('requests during a run share one later run', async () => {
  synchronize.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100)));
  void scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(50);

  void scheduler.requestRun();
  void scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(50);

  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('a failed run is retried after 2, 4 and 8 seconds', async () => {
  synchronize.mockRejectedValue(new Error('network'));

  await scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(14_000);

  expect(synchronize).toHaveBeenCalledTimes(4);
});

test('a successful run is repeated after the poll interval', async () => {
  await scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('nothing runs while offline', async () => {
  isOnline = false;

  await scheduler.requestRun();

  expect([synchronize.mock.calls.length, jest.getTimerCount()]).toEqual([0, 0]);
});
