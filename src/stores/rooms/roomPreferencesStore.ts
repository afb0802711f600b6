import { z } from 'zod';

import { LANGUAGE_CODES } from '../../constants/languages';
import { createPersistedStore } from '../createPersistedStore';

const roomPreferencesSchema = z.object({
  displayName: z.string(),
  /** Null until the user has entered a room; the interface language applies until then. */
  language: z.enum(LANGUAGE_CODES).nullable(),
  isSpeechEnabled: z.boolean(),
});

export const useRoomPreferencesStore = createPersistedStore<z.infer<typeof roomPreferencesSchema>>({
  name: 'roomPreferences',
  version: 1,
  schema: roomPreferencesSchema,
  initialState: { displayName: '', language: null, isSpeechEnabled: true },
});
