import { getWebAppUrl } from './webAppUrl';

/** Without a web version the link uses the app's scheme, which works only where the app is installed. */
export function createRoomLink(code: string): string {
  const webAppUrl = getWebAppUrl();
  return webAppUrl ? `${webAppUrl}/join/${code}` : `maju://join/${code}`;
}
