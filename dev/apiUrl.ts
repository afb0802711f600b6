import Constants from 'expo-constants';

declare global {
  /** Set by the browser tests' web server, so that one export works with any API port. */
  var developmentApiUrl: string | undefined;
}

/** The development API runs on the host that serves the JavaScript, so a phone needs no setting. */
export function getDevelopmentApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  return globalThis.developmentApiUrl ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
