import { createEmitter } from '../utils/createEmitter';
import { ApiError } from './ApiError';
import { getCredentials, saveCredentials, type Credentials } from './credentials';
import { refreshToken as requestToken } from './generated';
import { anonymousHttp } from './http';

/** A token this close to its expiry could expire on the way to the server. */
const EXPIRY_MARGIN_MS = 10_000;

export interface SessionEnding {
  userId: string;
  isAccountDeleted: boolean;
}

/** Emits when the server refuses the refresh token. Nothing else ends a session. */
export const sessionEndings = createEmitter<SessionEnding>();

let pendingRefresh: { refreshToken: string; result: Promise<string> } | null = null;
let rejectedToken: string | null = null;
let isDeviceClockAhead = false;

function isExpired(token: string): boolean {
  try {
    const payload = token.split('.')[1].replaceAll('-', '+').replaceAll('_', '/');
    const { exp }: { exp: number } = JSON.parse(atob(payload));
    return exp * 1000 - EXPIRY_MARGIN_MS <= Date.now();
  } catch {
    // The server judges a token that the app cannot read.
    return false;
  }
}

function isCurrent({ refreshToken }: Credentials): boolean {
  return getCredentials()?.refreshToken === refreshToken;
}

async function refreshCredentials(credentials: Credentials): Promise<string> {
  const { userId, refreshToken } = credentials;
  try {
    const { data } = await requestToken({ body: { refreshToken }, axios: anonymousHttp });
    if (!isCurrent(credentials)) {
      throw new ApiError('canceled');
    }
    // If a new token already looks expired, `exp` is useless on this device and only a 401 counts.
    isDeviceClockAhead = isExpired(data.token);
    // The new token is in memory even if saving fails, and the saved refresh token stays valid.
    await saveCredentials({ ...credentials, token: data.token }).catch(() => undefined);
    return data.token;
  } catch (error) {
    if (error instanceof ApiError && error.status === 401 && isCurrent(credentials)) {
      sessionEndings.emit({ userId, isAccountDeleted: error.code === 'account_deleted' });
    }
    throw error;
  }
}

/** Records that the server refused `token`, so that `getAccessToken` replaces it. */
export function invalidateAccessToken(token: string): void {
  if (token === getCredentials()?.token) {
    rejectedToken = token;
  }
}

/** Returns a usable token of `userId`, by default the current user. Concurrent callers share one refresh. */
export async function getAccessToken(userId = getCredentials()?.userId): Promise<string> {
  const credentials = getCredentials();
  if (!credentials || credentials.userId !== userId) {
    throw new ApiError('canceled');
  }
  const { token, refreshToken } = credentials;
  if (token !== rejectedToken && (isDeviceClockAhead || !isExpired(token))) {
    return token;
  }
  if (pendingRefresh?.refreshToken !== refreshToken) {
    const result = refreshCredentials(credentials).finally(() => {
      if (pendingRefresh?.result === result) {
        pendingRefresh = null;
        rejectedToken = null;
      }
    });
    pendingRefresh = { refreshToken, result };
  }
  return pendingRefresh.result;
}
