import { createSerialQueue } from '../../utils/createSerialQueue';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

type SyncSchedulerOptions = {
  synchronize(): Promise<void>;
  /** While it is false, a request does nothing and no timer runs. */
  canRun(): boolean;
  getPollIntervalMs(): number;
};

/** Runs `synchronize` on request, one run at a time, and again after a poll interval or a retry delay. */
export class SyncScheduler {
  private readonly enqueue = createSerialQueue();
  private queuedRun: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly options: SyncSchedulerOptions) {}

  /** Resolves after a run that started later than this call, whether or not that run succeeded. */
  requestRun(): Promise<void> {
    this.queuedRun ??= this.enqueue(() => this.runOnce());
    return this.queuedRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runOnce(): Promise<void> {
    this.queuedRun = undefined;
    clearTimeout(this.timer);
    if (this.isStopped || !this.options.canRun()) {
      return;
    }
    try {
      await this.options.synchronize();
      this.failureCount = 0;
    } catch {
      // The outbox keeps every change, and SyncIndicator shows that it is not empty.
      this.failureCount += 1;
    }
    if (!this.isStopped) {
      this.timer = setTimeout(() => void this.requestRun(), this.getDelayMs());
    }
  }

  private getDelayMs(): number {
    return this.failureCount === 0
      ? this.options.getPollIntervalMs()
      : Math.min(FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1), MAX_RETRY_DELAY_MS);
  }
}
