import { z } from 'zod';

import { getMe, updateMe } from '../api/generated';
import { createPersistedStore } from './createPersistedStore';
import { usePreferencesStore } from './preferencesStore';
import { getCurrentUserId } from './userStores';

const profileSchema = z.object({
  isGuest: z.boolean(),
  plan: z.enum(['free', 'plus']),
  email: z.string().nullable(),
});

export type Profile = z.infer<typeof profileSchema>;

/** The server's view of the account, cached for offline use. Null until it first arrives. */
export const useProfileStore = createPersistedStore<{ profile: Profile | null }>({
  name: 'profile',
  version: 1,
  schema: z.object({ profile: profileSchema.nullable() }),
  initialState: { profile: null },
  isTransferable: false,
});

/** Fetches the profile and sends the interface language if it differs. Never rejects. */
export async function refreshProfile(): Promise<void> {
  const userId = getCurrentUserId();
  if (userId === null) {
    return;
  }
  try {
    const { data: user } = await getMe();
    if (userId !== getCurrentUserId()) {
      return;
    }
    useProfileStore.setState({ profile: profileSchema.parse(user) });
    const { interfaceLanguage } = usePreferencesStore.getState();
    if (user.uiLanguage !== interfaceLanguage) {
      await updateMe({ body: { uiLanguage: interfaceLanguage } });
    }
  } catch {
    // The cached profile stays in use until the next refresh.
  }
}

useProfileStore.subscribe((state, previous) => {
  if (state.isLoaded && !previous.isLoaded) {
    void refreshProfile();
  }
});
usePreferencesStore.subscribe(() => void refreshProfile());
