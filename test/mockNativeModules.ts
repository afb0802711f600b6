/** Replaces the native modules that have no implementation under Jest. */

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@notifee/react-native', () => jest.requireActual('./fakeNotifee').notifeeModule);

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: jest.fn(async (key: string) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void values.delete(key)),
  };
});

jest.mock('react-native-audio-api', () => jest.requireActual('./audio/fakeLibraries').audioApi);
jest.mock('expo-audio', () => jest.requireActual('./audio/fakeLibraries').expoAudio);
jest.mock('expo-speech', () => jest.requireActual('./audio/fakeLibraries').expoSpeech);
jest.mock('../modules/audio-route', () => jest.requireActual('./audio/fakeLibraries').audioRoute);
jest.mock(
  '../src/services/audio/detector/loadSilero',
  () => jest.requireActual('./audio/fakeLibraries').silero,
);
jest.mock(
  '../src/services/audio/playback/clipFile',
  () => jest.requireActual('./audio/fakeLibraries').clipFile,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Icons render at once. Script fonts stay pending, so that no state changes after a test ends.
jest.mock('expo-font', () => ({
  isLoaded: () => true,
  loadAsync: () => new Promise(() => undefined),
  useFonts: () => [true, null],
}));
