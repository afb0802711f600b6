import { z } from 'zod';

import { ApiError } from '../../api/ApiError';
import { deleteMe, refreshToken as requestToken } from '../../api/generated';
import { anonymousHttp } from '../../api/http';
import { secretStorage } from '../../api/secretStorage';
import { createSerialQueue } from '../../utils/createSerialQueue';

const STORAGE_KEY = 'pendingDeletions';
const refreshTokensSchema = z.array(z.string());

// Storage updates have their own queue, so that a slow request never delays a wipe.
const enqueueUpdate = createSerialQueue();
const enqueueSending = createSerialQueue();

async function readRefreshTokens(): Promise<string[]> {
  return refreshTokensSchema.parse(JSON.parse((await secretStorage.getItem(STORAGE_KEY)) ?? '[]'));
}

function updateRefreshTokens(update: (refreshTokens: string[]) => string[]): Promise<void> {
  return enqueueUpdate(async () => {
    const refreshTokens = update(await readRefreshTokens());
    await (refreshTokens.length > 0
      ? secretStorage.setItem(STORAGE_KEY, JSON.stringify(refreshTokens))
      : secretStorage.removeItem(STORAGE_KEY));
  });
}

async function deleteServerAccount(refreshToken: string): Promise<void> {
  try {
    const { data } = await requestToken({ body: { refreshToken }, axios: anonymousHttp });
    await deleteMe({ headers: { Authorization: `Bearer ${data.token}` }, axios: anonymousHttp });
  } catch (error) {
    // After a 401 the account is already deleted, or this token can never delete it.
    if (!(error instanceof ApiError && error.status === 401)) {
      throw error;
    }
  }
}

/** Keeps `refreshToken`, and nothing else of its account, until the server confirms the deletion. */
export function addPendingDeletion(refreshToken: string): Promise<void> {
  return updateRefreshTokens((refreshTokens) => [...refreshTokens, refreshToken]);
}

/** Never rejects: a deletion that fails stays pending for the next call. */
export function sendPendingDeletions(): Promise<void> {
  return enqueueSending(async () => {
    for (const refreshToken of await readRefreshTokens()) {
      await deleteServerAccount(refreshToken);
      await updateRefreshTokens((refreshTokens) => refreshTokens.filter((other) => other !== refreshToken));
    }
  }).catch(() => undefined);
}
