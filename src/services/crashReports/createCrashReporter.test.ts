import { getCrashlytics, recordError, type Crashlytics } from '@react-native-firebase/crashlytics';
import { waitFor } from '@testing-library/react-native';

import { createCrashReporter } from './createCrashReporter';

const USER_TEXT = 'my sister\n    at the clinic (room:1:2)';

const mockExtra = { hasFirebase: true };

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

function expectRedactedTypeError(error: Error): void {
  expect(error.message).toBe('TypeError');
  expect(error.stack).toContain('createCrashReporter.test.ts');
  expect(error.stack).not.toMatch(/sister|clinic/);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockExtra.hasFirebase = true;
});

test('a recorded error keeps its type and stack, without its message', async () => {
  createCrashReporter().recordError(new TypeError(USER_TEXT));

  await waitFor(() => expect(recordError).toHaveBeenCalled());
  expectRedactedTypeError(jest.mocked(recordError).mock.calls[0][1]);
});

test("an uncaught error reaches Crashlytics' handler without its message", async () => {
  const handleUncaughtError = jest.fn();
  jest.mocked(getCrashlytics).mockImplementationOnce(() => {
    ErrorUtils.setGlobalHandler(handleUncaughtError);
    return {} as Crashlytics;
  });
  createCrashReporter();
  await waitFor(() => expect(getCrashlytics).toHaveBeenCalled());

  ErrorUtils.getGlobalHandler()(new TypeError(USER_TEXT), true);

  expectRedactedTypeError(handleUncaughtError.mock.calls[0][0]);
});

test('a thrown string is not sent', async () => {
  createCrashReporter().recordError(USER_TEXT);

  await waitFor(() => expect(recordError).toHaveBeenCalled());
  expect(jest.mocked(recordError).mock.calls[0][1].stack).toBe('NonError');
});

test("without Firebase's files Crashlytics is never started", async () => {
  mockExtra.hasFirebase = false;

  createCrashReporter().recordError(new Error('failure'));
  await new Promise((resolve) => setImmediate(resolve));

  expect(getCrashlytics).not.toHaveBeenCalled();
});
