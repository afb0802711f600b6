import type { CreateCrashReporter } from './types';

// Crashlytics has no web SDK. The error goes to the browser's console and stays on the device.
export const createCrashReporter: CreateCrashReporter = () => ({
  recordError: (error) => window.reportError(error),
});
