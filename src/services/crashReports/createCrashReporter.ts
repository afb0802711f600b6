import Constants from 'expo-constants';

import { redactError } from './redactError';
import type { CrashReporter, CreateCrashReporter } from './types';

/** Puts redaction in front of the current handler of uncaught errors. */
function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
}

async function loadCrashlytics(): Promise<CrashReporter> {
  // The native SDK is already running, and would report a fatal error with its message.
  redactUncaughtErrors();
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // getCrashlytics() installed its own handler in front, which also sends the message.
  redactUncaughtErrors();
  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}

/** A build without Firebase's files links no Crashlytics, and reports nothing. */
export const createCrashReporter: CreateCrashReporter = () => {
  const crashlytics = Constants.expoConfig?.extra?.hasFirebase ? loadCrashlytics() : null;
  return { recordError: (error) => void crashlytics?.then((reporter) => reporter.recordError(error)) };
};
