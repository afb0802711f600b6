import { z } from 'zod';

import { secretStorage } from './secretStorage';

const STORAGE_KEY = 'credentials';

const credentialsSchema = z.object({ userId: z.string(), token: z.string(), refreshToken: z.string() });

export type Credentials = z.infer<typeof credentialsSchema>;

let currentCredentials: Credentials | null = null;

function parseCredentials(text: string | null): Credentials | null {
  try {
    return credentialsSchema.parse(JSON.parse(text ?? 'null'));
  } catch {
    return null;
  }
}

export function getCredentials(): Credentials | null {
  return currentCredentials;
}

/** Rejects when the storage cannot be read, so that a locked keychain never looks like a new install. */
export async function loadCredentials(): Promise<Credentials | null> {
  currentCredentials = parseCredentials(await secretStorage.getItem(STORAGE_KEY));
  return currentCredentials;
}

export async function saveCredentials(credentials: Credentials): Promise<void> {
  currentCredentials = credentialsSchema.parse(credentials);
  await secretStorage.setItem(STORAGE_KEY, JSON.stringify(currentCredentials));
}

export async function clearCredentials(): Promise<void> {
  currentCredentials = null;
  await secretStorage.removeItem(STORAGE_KEY);
}
