export interface CrashReporter {
  /** Reports where `error` was thrown. Its message is never sent, because it can hold user text. */
  recordError(error: unknown): void;
}

export type CreateCrashReporter = () => CrashReporter;
